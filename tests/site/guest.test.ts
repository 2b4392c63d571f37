import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright';
import { afterAll, expect, test } from 'vitest';

import { MINUTE } from '@/domain/core/time';

import { findViolations } from '../support/accessibility';
import { openBrowserPage } from '../support/browser';
import { emailOf, parseCalendar, startEvent, stopEvents, type TestEvent } from '../support/events';

const IN_PERSON = { format: 'inPerson', venue: 'The Glasshouse, 12 Orchard Street' } as const;

const textOf = (page: Page) => page.locator('body').innerText();

async function press(page: Page, name: string) {
  await page.getByRole('button', { name }).or(page.getByRole('link', { name })).last().click();
  await page.waitForLoadState();
}

async function fillForm(page: Page, { url }: TestEvent, name: string) {
  await page.goto(url);
  await page.locator('[name=name]').fill(name);
  await page.locator('[name=email]').fill(emailOf(name));
}

async function openTicketFromEmail(page: Page, { world }: TestEvent, name: string) {
  await world.deliver();
  await page.setContent(world.lastSentTo(emailOf(name)).html ?? '');
  await page.getByRole('link').first().click();
  await page.waitForURL(/\/t\//);
}

afterAll(stopEvents);

test('a guest registers, opens their ticket from the email and adds it to their calendar', async () => {
  const event = await startEvent(IN_PERSON);
  const page = await openBrowserPage({ javaScriptEnabled: false });

  await fillForm(page, event, 'Ann');
  await press(page, 'Register');
  expect(await textOf(page)).toContain("You're registered");

  await openTicketFromEmail(page, event, 'Ann');
  expect(await page.getByRole('img', { name: "Your ticket's QR code" }).isVisible()).toBe(true);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Add to calendar'),
  ]);
  const calendar = parseCalendar(await readFile(await download.path(), 'utf8'));
  expect(calendar).toMatchObject({ summary: 'Open day', location: IN_PERSON.venue });
});

test('acceptance check 8, event capacity: with capacity 1 and one registrant, a second person sees "Event full"', async () => {
  const event = await startEvent({ capacity: 1 });
  const page = await openBrowserPage();
  await fillForm(page, event, 'Ben');
  await event.signUp('Ann');

  await press(page, 'Register');

  expect(await textOf(page)).toContain('Event full');
  expect(await event.business.list('registrations')).toMatchObject([{ contactName: 'Ann' }]);
});

test('a guest joins the waitlist, and their ticket shows the seat once it is theirs', async () => {
  const event = await startEvent({ capacity: 1, hasWaitlist: true });
  await event.signUpInOrder('Ann', 'Ben');
  const page = await openBrowserPage();

  await fillForm(page, event, 'Cai');
  await press(page, 'Join the waitlist');
  await page.goto(await event.ticketOf('Cai'));
  expect(await textOf(page)).toContain('1 person is ahead of you');

  await event.change({ capacity: 3 });
  await page.reload();
  expect(await textOf(page)).toContain("You're going");
});

test('a guest cancels from their ticket after being asked, and is shown the way back', async () => {
  const event = await startEvent();
  await event.signUp('Ann');
  const page = await openBrowserPage();
  await page.goto(await event.ticketOf('Ann'));

  await press(page, 'Cancel my registration');
  expect(await textOf(page)).toContain('Give up your seat?');
  await press(page, 'Cancel my registration');

  expect(await textOf(page)).toContain('Your registration is cancelled');
  const wayBack = page.getByRole('link', { name: 'Register again' });
  expect(await wayBack.getAttribute('href')).toBe(event.url);
});

test('just before the start, Join leads to the meeting and marks the guest as attended', async () => {
  const event = await startEvent();
  // A browser follows a redirect past the test's own routing, so the meeting is on this machine.
  const joinUrl = `${event.world.standIns.url}/`;
  await event.change({ joinUrl });
  await event.signUp('Ann');
  const page = await openBrowserPage();
  await page.goto(await event.ticketOf('Ann'));
  event.world.clock.set(event.startAt - 5 * MINUTE);

  await press(page, 'Join');

  expect(page.url()).toBe(joinUrl);
  expect(await event.statusOf('Ann')).toBe('attended');
});

test('a ticket has no accessibility faults, and fits a screen 320 wide', async () => {
  const event = await startEvent({
    ...IN_PERSON,
    title: 'Donaudampfschifffahrtsgesellschaft open day',
  });
  await event.signUp('Ann');
  const page = await openBrowserPage({ viewport: { width: 320, height: 640 } });

  await page.goto(await event.ticketOf('Ann'));

  expect(await findViolations(page)).toEqual([]);
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
});
