import { formPage, publishPage, savePage } from '@/dev/server/pages';
import { newBlock } from '@/domain/pages/blocks';
import { PAGE_TEMPLATES } from '@/domain/pages/templates';

import { ANN, startWithPage } from '../support/pages';
import { startWorld } from '../support/world';

const SUMMER = { blocks: [newBlock('heading', { title: 'Summer is here' })] };

test.each([
  ['Add at least one block', { blocks: [] }],
  ['Give the page an address, in letters or digits', { slug: '!?' }],
  ['Block 2, Image: Choose a photo', { blocks: [newBlock('form'), newBlock('image')] }],
  [
    "Block 3, Testimonial: Replace this sample with a real customer's words",
    PAGE_TEMPLATES.consultation.content,
  ],
])('publishing is refused with "%s"', async (message, content) => {
  const business = await (await startWorld()).createBusiness();

  await expect(publishPage(business, { ...formPage(), ...content })).rejects.toThrow(message);
});

test('of two pages published at one address at once, one is refused', async () => {
  const business = await (await startWorld()).createBusiness();

  const results = await Promise.allSettled([publishPage(business), publishPage(business)]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { message: 'The page “Spring offer” already has this address' } },
  ]);
});

test('an address typed with capitals and spaces goes live tidied, and the draft follows', async () => {
  const { business, pageId, url } = await startWithPage({ ...formPage(), slug: 'Café Week' });

  const page = await business.get('pages', pageId);
  expect(url).toMatch(/\/cafe-week$/);
  expect(page).toMatchObject({ content: { slug: 'cafe-week' }, live: { revision: page.revision } });
});

test('edits stay in the draft until they are published', async () => {
  const { business, pageId, html } = await startWithPage();

  await savePage(business, { ...formPage(), ...SUMMER }, pageId);
  expect(await html()).toContain('Spring is here');

  await business.owner.call('publishPage', { pageId });
  expect(await html()).toContain('Summer is here');
});

test('publishing an unchanged page makes no new version', async () => {
  const { business, pageId } = await startWithPage();

  await business.owner.call('publishPage', { pageId });

  expect(await business.list('pageVersions')).toHaveLength(1);
});

test("only a page's owner can publish, unpublish or delete it", async () => {
  const { business, pageId } = await startWithPage();

  for (const callable of ['publishPage', 'unpublishPage', 'deletePage'] as const) {
    await expect(business.member.call(callable, { pageId }), callable).rejects.toThrow(
      'Only the member who owns this page',
    );
  }
});

test('every old slug redirects straight to the newest, with its campaign', async () => {
  const { world, url, republish } = await startWithPage();
  await republish({ slug: 'summer' });
  const { url: newest } = await republish({ slug: 'autumn' });

  const response = await world.fetch(`${url}?utm_source=flyer`);

  expect(response.status).toBe(301);
  expect(response.headers.get('location')).toBe(`${newest}?utm_source=flyer`);
});

test('a page can return to its old slug', async () => {
  const { world, url, republish } = await startWithPage();
  await republish({ slug: 'summer' });
  await republish({});

  expect((await world.fetch(url)).status).toBe(200);
});

test('someone who opened an earlier version at an earlier address can still submit it', async () => {
  const { world, business, url, republish } = await startWithPage(formPage({ tags: ['spring'] }));
  await republish({ ...SUMMER, slug: 'summer' });

  const body = new URLSearchParams({ ...ANN, version: '1' });
  const response = await world.fetch(url, { method: 'POST', body, redirect: 'follow' });

  expect(await response.text()).toContain('Thank you');
  expect(await business.list('contacts')).toMatchObject([{ tags: ['spring'] }]);
});

test('an unpublished page neither shows nor takes sign-ups, until it is published again', async () => {
  const { world, business, pageId, url, submit } = await startWithPage();

  await business.owner.call('unpublishPage', { pageId });
  expect([(await world.fetch(url)).status, (await submit()).status]).toEqual([404, 404]);

  await business.owner.call('publishPage', { pageId });
  expect((await world.fetch(url)).status).toBe(200);
});

test('deleting a page erases its history and keeps its submissions', async () => {
  const { business, pageId, submit } = await startWithPage();
  await submit();

  await business.owner.call('deletePage', { pageId });

  for (const name of ['pages', 'publishedPages', 'pageVersions', 'pageDays'] as const) {
    expect(await business.list(name)).toEqual([]);
  }
  expect(await business.list('submissions')).toHaveLength(1);
});

test('an unknown or garbled address gets "Page not found"', async () => {
  const { world, business } = await startWithPage();

  for (const path of ['/nobody/home', `/${business.slug}/nothing`, `/${business.slug}/a%2Fb`]) {
    const response = await world.fetch(path);
    expect(response.status).toBe(404);
    expect(await response.text()).toContain('Page not found');
  }
});

test('a new brand shows on a page without publishing it again', async () => {
  const { business, html } = await startWithPage();

  await business.owner.call('updateBrand', { color: 'BE185D', privacyUrl: 'example.com/privacy' });

  expect(await html()).toMatch(/--button:#be185d.*href="https:\/\/example.com\/privacy"/s);
});

test('a page names its title, description and image for social previews', async () => {
  const picture = { id: 'photo', width: 800, height: 600 };
  const listing = { title: 'Half price', description: 'This week only', picture };
  const { world, business, html } = await startWithPage({ ...formPage(), listing });

  const page = await html();

  expect(page).toContain('property="og:title" content="Half price"');
  expect(page).toContain('name="description" content="This week only"');
  expect(page).toContain(`content="${world.publicUrl}/i/${business.slug}/photo.jpg"`);
});

test('text keeps its formatting, while markup and script links in it stay text', async () => {
  const text = '**Bold** [ours](example.com) <img src=x> [bad](javascript:alert(1))\n\n- One';
  const { html } = await startWithPage({ ...formPage(), blocks: [newBlock('text', { text })] });

  expect(await html()).toContain(
    '<strong>Bold</strong> <a href="https://example.com/">ours</a> &lt;img src=x&gt; [bad](javascript:alert(1))</p>\n<ul>\n<li>One</li>',
  );
});
