import type { Page } from 'playwright';

import { formPage, PHONE_BROWSER } from '@/dev/server/pages';
import { HOUR } from '@/domain/core/time';
import { newBlock } from '@/domain/pages/blocks';
import { question } from '@/domain/pages/templates/parts';

import { findViolations } from '../support/accessibility';
import { openBrowserPage } from '../support/browser';
import { ANN, startWithPage } from '../support/pages';

const QUESTIONS = [
  question('long', 'Your plans'),
  question('choice', 'Size', ['Small', 'Large']),
  question('checkbox', 'I own the place'),
];

async function fillForm({ query = '', javaScriptEnabled = false } = {}) {
  const started = await startWithPage(formPage({ questions: QUESTIONS }));
  const page = await openBrowserPage({
    javaScriptEnabled,
    // Or every click would wait for a smooth scroll.
    reducedMotion: 'reduce',
    userAgent: PHONE_BROWSER['user-agent'],
  });
  await page.goto(started.url + query);
  await page.getByLabel('Name').fill(ANN.name);
  await page.getByLabel('Email').fill(ANN.email);
  return { ...started, page, send: () => page.getByRole('button', { name: 'Send' }).click() };
}

async function answerQuestions(page: Page) {
  await page.getByLabel('Your plans').fill('A <b>big</b> patio');
  await page.getByLabel('Large').check();
  await page.getByLabel('I own the place').check();
}

test('with scripts off, a visitor signs up and their answers are kept', async () => {
  const { business, page, send } = await fillForm();
  await answerQuestions(page);

  await send();

  await page.getByRole('heading', { name: 'Thank you' }).waitFor();
  const answers = [
    { question: 'Your plans', answer: 'A <b>big</b> patio' },
    { question: 'Size', answer: 'Large' },
    { question: 'I own the place', answer: 'Yes' },
  ];
  expect(await business.list('submissions')).toMatchObject([{ ...ANN, answers }]);
});

test('a visitor whose autofill springs the trap gets in by sending once more', async () => {
  const { business, page, send } = await fillForm();
  await page.locator('[name=leave-empty]').evaluate((trap) => trap.setAttribute('value', 'Ann'));
  await send();
  await page.getByText('Please send this once more').waitFor();

  await send();

  await page.waitForURL(/thanks/);
  expect(await business.list('contacts')).toMatchObject([ANN]);
});

test('555-0132 gets a message under the phone field, with everything typed still there', async () => {
  const { page, send } = await fillForm({ javaScriptEnabled: true });
  await answerQuestions(page);
  await page.getByLabel('Phone').fill('555-0132');

  await send();

  expect(await page.locator('#phone + .error').textContent()).toContain('with its area code');
  expect(await page.getByLabel('Phone').inputValue()).toBe('555-0132');
  expect(await page.getByLabel('Name').inputValue()).toBe(ANN.name);
  expect(await page.getByLabel('Your plans').inputValue()).toBe('A <b>big</b> patio');
  expect(await page.getByLabel('Large').isChecked()).toBe(true);
  expect(await page.getByLabel('I own the place').isChecked()).toBe(true);
  expect(await findViolations(page)).toEqual([]);
});

test('reloading the thank-you page submits nothing', async () => {
  const { world, business, page, send } = await fillForm();
  await send();
  await page.waitForURL(/thanks/);

  world.clock.advance(HOUR);
  await page.reload();

  expect(await business.list('pageStats')).toMatchObject([{ views: 1, signUps: 1 }]);
});

test('the campaign that brought a visitor is saved with their contact', async () => {
  const { business, page, send } = await fillForm({ query: '?utm_source=Flyer' });

  await send();
  await page.waitForURL(/thanks/);

  expect(await business.list('contacts')).toMatchObject([{ trafficSource: 'flyer' }]);
  expect(await business.list('pageSources')).toMatchObject([
    { source: 'flyer', views: 1, signUps: 1 },
  ]);
});

test('nothing loads from YouTube until the video is tapped', async () => {
  const video = newBlock('video', { url: 'youtu.be/dQw4w9WgXcQ', title: 'Our work' });
  const { url } = await startWithPage({ ...formPage(), blocks: [video] });
  const page = await openBrowserPage();
  const hosts = new Set<string>();
  page.on('request', (request) => hosts.add(new URL(request.url()).hostname));

  await page.goto(url);
  expect([...hosts]).toEqual(['127.0.0.1']);

  await page.frameLocator('iframe').getByRole('link', { name: 'Play: Our work' }).click();
  await expect.poll(() => [...hosts]).toContain('www.youtube-nocookie.com');
});
