import { formPage, savePage } from '@/dev/server/pages';
import { DAY } from '@/domain/core/time';
import { newBlock } from '@/domain/pages/blocks';
import type { Picture } from '@/domain/pages/types';
import { storedImages } from '@/functions/src/pages/images';

import { addImage, startWithPage } from '../support/pages';

function pageShowing(picture: Picture) {
  return { ...formPage(), blocks: [newBlock('image', { picture, alt: 'A garden' })] };
}

async function startSweeping() {
  const started = await startWithPage();
  const { world, business } = started;
  async function imagesLeftAfterWeeks(weeks: number) {
    world.clock.advance(weeks * 7 * DAY);
    await world.runHourlyJobs();
    return (await storedImages(await business.tenant()).get()).docs.map(({ id }) => id);
  }
  return { ...started, imagesLeftAfterWeeks };
}

test('a photo is served to be cached for good', async () => {
  const { world, business } = await startWithPage();
  await addImage(business, 'photo', { jpeg: Buffer.from('jpeg bytes') });

  const response = await world.fetch(`/i/${business.slug}/photo.jpg`);

  expect(response.headers.get('cache-control')).toContain('immutable');
  expect(await response.text()).toBe('jpeg bytes');
});

test("a page's logo is served as a PNG", async () => {
  const { world, business, html } = await startWithPage();
  await addImage(business, 'logo', { png: Buffer.from('png bytes') });
  await business.owner.call('updateBrand', { color: '#346556', logoImageId: 'logo' });

  const [, logoUrl = ''] = /<header><img src="(.+?)"/.exec(await html()) ?? [];

  expect((await world.fetch(logoUrl)).headers.get('content-type')).toBe('image/png');
});

test('an image that nothing shows is erased after eight weeks, and no sooner', async () => {
  const { business, imagesLeftAfterWeeks } = await startSweeping();
  await addImage(business, 'stray');

  expect(await imagesLeftAfterWeeks(1)).toEqual(['stray']);
  expect(await imagesLeftAfterWeeks(7)).toEqual(['stray']);
  expect(await imagesLeftAfterWeeks(1)).toEqual([]);
});

test('the logo and the photos of drafts and earlier versions are never erased', async () => {
  const { business, republish, imagesLeftAfterWeeks } = await startSweeping();
  await addImage(business, 'logo', { png: Buffer.from('png bytes') });
  await business.owner.call('updateBrand', { color: '#346556', logoImageId: 'logo' });
  await savePage(business, pageShowing(await addImage(business, 'drafted')));
  await republish(pageShowing(await addImage(business, 'earlier')));
  await republish({});

  await imagesLeftAfterWeeks(1);

  expect(await imagesLeftAfterWeeks(8)).toEqual(['drafted', 'earlier', 'logo']);
});

test('an image that comes back into use gets its eight weeks anew', async () => {
  const { business, pageId, imagesLeftAfterWeeks } = await startSweeping();
  const picture = await addImage(business, 'photo');
  await imagesLeftAfterWeeks(1);
  await savePage(business, pageShowing(picture), pageId);
  await imagesLeftAfterWeeks(8);

  await savePage(business, formPage(), pageId);

  expect(await imagesLeftAfterWeeks(1)).toEqual(['photo']);
});
