import { gzipSync } from 'node:zlib';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from 'playwright';

import { filledIn, formPage } from '@/dev/server/pages';
import { newBlock } from '@/domain/pages/blocks';
import { PAGE_TEMPLATES } from '@/domain/pages/templates';
import { LOOKS } from '@/domain/pages/types';

import { openBrowserPage } from '../support/browser';
import { addImage, startWithPage } from '../support/pages';

async function widthsThatScrollSideways(page: Page) {
  const widths = [];
  for (const width of [320, 768, 900, 1440]) {
    await page.setViewportSize({ width, height: 800 });
    if ((await page.evaluate(() => document.documentElement.scrollWidth)) > width)
      widths.push(width);
  }
  return widths;
}

test.each(LOOKS)('every template in the %s look is light, accessible and fits', async (look) => {
  const { url, republish } = await startWithPage();
  const page = await openBrowserPage();
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));

  for (const { name, content } of Object.values(PAGE_TEMPLATES)) {
    await republish({ blocks: filledIn(content).blocks, look });
    const html = (await (await page.goto(url))?.text()) ?? '';

    expect(requests.splice(0), name).toEqual([url]);
    expect(gzipSync(html).length, name).toBeLessThan(10_000);
    expect(html, name).not.toContain('<script');
    expect((await new AxeBuilder({ page }).setLegacyMode().analyze()).violations, name).toEqual([]);
    expect(await widthsThatScrollSideways(page), name).toEqual([]);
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
  const picture = await addImage(business, await page.screenshot({ type: 'jpeg' }));
  const photo = { picture, alt: 'A garden' };
  await business.owner.call('updateBrand', { color: '#346556', logoImageId: picture.id });
  await republish({
    blocks: [
      newBlock('hero', { title: 'Hi', ...photo }),
      newBlock('image', photo),
      newBlock('form'),
    ],
  });
  let sendImages = () => {};
  const held = new Promise<void>((resolve) => (sendImages = resolve));
  await page.route('**/*.jpg', (route) => held.then(() => route.continue()));

  await page.goto(url, { waitUntil: 'domcontentloaded' });
  const before = await page.locator('form').boundingBox();
  sendImages();
  await page.waitForFunction(() => [...document.images].every((image) => image.naturalWidth > 0));

  expect(await page.locator('form').boundingBox()).toEqual(before);
});
