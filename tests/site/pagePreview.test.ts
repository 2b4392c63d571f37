import { htmlShellOf } from '@/device/htmlShell';

import { openBrowserPage } from '../support/browser';

async function openPreview() {
  const page = await openBrowserPage();
  await page.setContent(htmlShellOf(390));
  async function show(text: string, revealedId: string) {
    const html = `<style>section{height:2000px}</style><section id="top"></section><section id="lower">${text}</section>`;
    await page.evaluate((message) => postMessage(message, '*'), { html, revealedId });
    await page.getByText(text).waitFor();
  }
  return { page, show, scrollTop: () => page.evaluate(() => scrollY) };
}

test('the preview scrolls to the block that is opened', async () => {
  const { show, scrollTop } = await openPreview();

  await show('Hello', 'lower');

  expect(await scrollTop()).toBeGreaterThan(1900);
});

test('the preview stays where it was scrolled to while its text changes', async () => {
  const { page, show, scrollTop } = await openPreview();
  await show('Hello', 'lower');
  await page.evaluate(() => scrollTo(0, 700));

  await show('Hello again', 'lower');

  expect(await scrollTop()).toBe(700);
});
