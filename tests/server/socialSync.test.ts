import { expect, test } from 'vitest';

import { connectPage } from '@/dev/standIns/meta/browser';
import { DEMO_HANDLE } from '@/dev/standIns/youtube/channels';
import { HOUR } from '@/domain/core/time';

import { startWorld } from '../support/world';
import { PAGE, startWithPage } from '../support/social';

async function startWithChannel(channel: string) {
  const world = await startWorld();
  const business = await world.createBusiness({ number: false });
  await business.owner.call('connectYouTube', { channel });
  return { world, business, account: () => business.get('socialAccounts', 'youtube') };
}

test("connecting brings in a page's posts with their figures, from every page of the list", async () => {
  const { business } = await startWithPage();

  const posts = await business.list('socialPosts', { network: 'facebook' });

  expect(posts).toHaveLength(4);
  expect(posts.map(({ metrics }) => metrics)).toContainEqual({
    views: null,
    likes: 87,
    comments: 15,
    shares: 0,
  });
});

test('the hourly job updates followers', async () => {
  const { world, business, page } = await startWithPage();
  page.instagram.followers = 5000;

  world.clock.advance(HOUR);
  await world.runHourlyJobs();

  expect(await business.get('socialAccounts', 'instagram')).toMatchObject({
    followers: 5000,
    syncedAt: world.clock.now(),
  });
});

test('a post that was deleted on the network goes with the next sync', async () => {
  const { business, page } = await startWithPage();
  page.posts.pop();

  await business.member.call('syncSocialAccounts');

  expect(await business.list('socialPosts', { network: 'facebook' })).toHaveLength(3);
});

test('while Meta is down the old figures stay, with the reason beside them', async () => {
  const { business, faults } = await startWithPage();
  faults.set('meta', 'down');

  await expect(business.member.call('syncSocialAccounts')).rejects.toThrow("can't be reached");

  expect(await business.get('socialAccounts', 'facebook')).toMatchObject({
    status: 'connected',
    followers: 1284,
    problem: "Facebook can't be reached right now",
  });
});

test('a dead token flags Facebook and Instagram "Reconnect" until the Owner logs in again', async () => {
  const { business, meta, page } = await startWithPage();
  const statuses = async () => (await business.list('socialAccounts')).map(({ status }) => status);
  meta.expireToken(page);

  await expect(business.member.call('syncSocialAccounts')).rejects.toThrow('Reconnect');
  expect(await statuses()).toEqual(['reconnect', 'reconnect']);

  await connectPage(business.owner, PAGE);
  expect(await statuses()).toEqual(['connected', 'connected']);
});

test('a YouTube channel is connected by its link, with its figures as numbers', async () => {
  const { business, account } = await startWithChannel(`https://www.youtube.com/${DEMO_HANDLE}`);

  expect(await account()).toMatchObject({ name: 'Willow & Fern', followers: 862 });
  expect((await business.list('socialPosts')).map(({ metrics }) => metrics)).toContainEqual({
    views: 1420,
    likes: 96,
    comments: 12,
    shares: null,
  });
});

test('a channel with hidden subscribers and no videos connects', async () => {
  const { account } = await startWithChannel('lindenrow');

  expect(await account()).toMatchObject({ status: 'connected', followers: null });
});

test('an unknown handle is refused under its field', async () => {
  await expect(startWithChannel('@nobody')).rejects.toMatchObject({
    details: { field: 'channel' },
  });
});

test("pulling again and again does not spend YouTube's quota", async () => {
  const { world, business, account } = await startWithChannel(DEMO_HANDLE);
  world.standIns.faults.set('youtube', 'throttled');

  await business.member.call('syncSocialAccounts');

  expect((await account()).problem).toBeNull();
});

test('a channel that has gone from YouTube is flagged "Reconnect"', async () => {
  const { world, account } = await startWithChannel(DEMO_HANDLE);
  world.standIns.youtube.channels.shift();

  world.clock.advance(HOUR);
  await world.runHourlyJobs();

  expect((await account()).status).toBe('reconnect');
});
