import { expect, test } from 'vitest';

import { connectPage, submitDialog } from '@/dev/standIns/meta/browser';
import { HOUR } from '@/domain/core/time';

import { startWorld } from '../support/world';
import { PAGE, startWithPage } from '../support/social';

const PAGES = ['First Shop', 'Second Shop', 'Third Shop', 'Fourth Shop'];

async function returnFromDialog(fields: Record<string, string> = { pages: PAGES.join('\n') }) {
  const world = await startWorld();
  const business = await world.createBusiness({ number: false });
  const url = await submitDialog((await business.owner.call('startFacebookLogin')).url, fields);
  return {
    world,
    business,
    url,
    read: async () => (await world.fetch(url)).text(),
    choose: (name: string, address = url) =>
      world.postForm(address, { pageId: world.standIns.meta.page(name).id }),
  };
}

test('of several pages only the chosen one is connected, with its Instagram account', async () => {
  const { business, read, choose } = await returnFromDialog();

  expect(await read()).toContain('Fourth Shop');
  expect(await business.list('socialAccounts')).toEqual([]);
  await choose('Fourth Shop');

  expect(await business.get('socialAccounts', 'facebook')).toMatchObject({ name: 'Fourth Shop' });
  expect(await business.get('socialAccounts', 'instagram')).toMatchObject({ name: '@fourth_shop' });
});

test('a page without an Instagram account ends with how to add one', async () => {
  const { owner } = await (await startWorld()).createBusiness({ number: false });

  const lastPage = await connectPage(owner, PAGE, 'none');

  expect(await lastPage.text()).toContain('To add Instagram');
});

test('reloading the chooser and tapping a page twice still ends connected', async () => {
  const { read, choose } = await returnFromDialog();
  await read();
  await read();

  await choose('First Shop');

  expect(await (await choose('First Shop')).text()).toContain('First Shop is connected');
});

test('no token reaches the browser or anything that members read', async () => {
  const { business, read, choose } = await returnFromDialog();

  const html = (await read()) + (await (await choose('First Shop')).text());

  const readable = [await business.list('socialAccounts'), await business.list('socialPosts')];
  expect(html + JSON.stringify(readable)).not.toMatch(/EAA(page|user)/);
});

test('cancelling the dialog says that nothing was connected', async () => {
  const { read } = await returnFromDialog({ _action: 'deny' });

  expect(await read()).toContain('Nothing was connected');
});

test('a login cannot be steered to another workspace', async () => {
  const { world, business, url } = await returnFromDialog();
  const other = await world.createBusiness({ number: false });

  const steered = url.replace(business.id, other.id).replace(business.owner.uid, other.owner.uid);

  expect((await world.fetch(steered)).status).toBe(403);
});

test('only the browser that logged in can choose the page', async () => {
  const { url, read, choose } = await returnFromDialog();
  await read();

  const response = await choose('First Shop', url.replace(/code=[^&]+/, 'code=guess'));

  expect(response.status).toBe(403);
});

test('a login expires', async () => {
  const { world, read, choose } = await returnFromDialog();
  await read();

  world.clock.advance(HOUR);

  expect(await (await choose('First Shop')).text()).toContain('has expired');
});

test('a page belongs to one workspace until that one disconnects it', async () => {
  const { world, business } = await startWithPage();
  const rival = await world.createBusiness({ number: false });

  expect((await connectPage(rival.owner, PAGE)).status).toBe(409);
  await business.owner.call('disconnectSocialAccount', { network: 'facebook' });

  expect((await connectPage(rival.owner, PAGE)).status).toBe(200);
});

test('changing to another page lets go of the old one and its Instagram account', async () => {
  const { business, page } = await startWithPage();

  await connectPage(business.owner, 'New Shop', 'none');

  expect(page.subscribedFields).toEqual([]);
  expect(await business.list('socialAccounts')).toMatchObject([{ name: 'New Shop' }]);
  expect(await business.list('socialPosts', { network: 'instagram' })).toEqual([]);
});

test('disconnecting Facebook leaves no account, post or token behind', async () => {
  const { world, business } = await startWithPage();

  await business.owner.call('disconnectSocialAccount', { network: 'facebook' });

  const left = await world.server.db.doc(`workspaces/${business.id}`).listCollections();
  expect(left.map(({ id }) => id).join()).not.toMatch(/social|facebook/);
});

test('a deployment without a Meta app says so', async () => {
  const world = await startWorld({ providers: { meta: null } });
  const { owner } = await world.createBusiness({ number: false });

  await expect(owner.call('startFacebookLogin')).rejects.toThrow('Facebook is not set up');
});
