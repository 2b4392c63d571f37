import { gzipSync } from 'node:zlib';

import type { Page } from 'playwright';

import { filledIn, formPage } from '@/dev/server/pages';
import { newBlock } from '@/domain/pages/blocks';
import { PAGE_TEMPLATES } from '@/domain/pages/templates';
import { LOOKS } from '@/domain/pages/types';

import { findViolations } from '../support/accessibility';
import { openBrowserPage } from '../support/browser';
import { addImage, startWithPage } from '../support/pages';

async function widthsThatScrollSideways(page: Page) {
  const widths = [];
  for (const width of [320, 768, 900, 1440]) {
    await page.setViewportSize({ width, height: 800 });
    const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    if (contentWidth > width) widths.push(width);
  }
  return widths;
}

test('every template in every look is light, accessible and fits', async () => {
  const { html: readHtml, republish } = await startWithPage();
  const page = await openBrowserPage();
  const furtherRequests: string[] = [];
  page.on('request', (request) => furtherRequests.push(request.url()));

  for (const look of LOOKS) {
    for (const { name, content } of Object.values(PAGE_TEMPLATES)) {
      await republish({ blocks: filledIn(content).blocks, look });
      const html = await readHtml();
      await page.setContent(html);

      const which = `${name}, ${look}`;
      expect(furtherRequests, which).toEqual([]);
      expect(gzipSync(html).length, which).toBeLessThan(10_000);
      expect(html, which).not.toContain('<script');
      expect(await findViolations(page), which).toEqual([]);
      expect(await widthsThatScrollSideways(page), which).toEqual([]);
    }
  }
});

test('a very long word does not make a page scroll sideways', async () => {
  const word = 'W'.repeat(60);
  const blocks = [
    newBlock('hero', { title: word, buttonLabel: word }),
    newBlock('form', { title: word }),
  ];
  const { url } = await startWithPage({ ...formPage(), blocks });
  const page = await openBrowserPage();

  await page.goto(url);

  expect(await widthsThatScrollSideways(page)).toEqual([]);
});

test('nothing moves when a logo and photos arrive late', async () => {
  const { business, url, republish } = await startWithPage();
  const page = await openBrowserPage({ viewport: { width: 800, height: 600 } });
  const jpeg = await page.screenshot({ type: 'jpeg' });
  const photo = { picture: await addImage(business, 'photo', { jpeg }), alt: 'A garden' };
  await addImage(business, 'logo', { png: await page.screenshot() });
  await business.owner.call('updateBrand', { color: '#346556', logoImageId: 'logo' });
  await republish({
    blocks: [
      newBlock('hero', { title: 'Hi', ...photo }),
      newBlock('image', photo),
      newBlock('form'),
    ],
  });
  let sendImages = () => {};
  const held = new Promise<void>((resolve) => (sendImages = resolve));
  await page.route('**/i/**', (route) => held.then(() => route.continue()));

  await page.goto(url, { waitUntil: 'domcontentloaded' });
  const before = await page.locator('form').boundingBox();
  sendImages();
  await page.waitForFunction(() => [...document.images].every((image) => image.naturalWidth > 0));

  expect(await page.locator('form').boundingBox()).toEqual(before);
});
