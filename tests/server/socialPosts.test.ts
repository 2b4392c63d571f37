import { expect, test } from 'vitest';

import { MINUTE } from '@/domain/core/time';
import type { PostContent } from '@/domain/social/types';

import { startWithPage } from '../support/social';

const draftId = 'spring-sale';
const TEXT = 'Spring sale on Saturday';

async function startComposing() {
  const setup = await startWithPage();
  const { world, business } = setup;
  return {
    ...setup,
    publish: (content: Partial<PostContent> = {}) =>
      business.member.call('publishSocialPost', {
        draftId,
        networks: ['facebook'],
        text: TEXT,
        ...content,
      }),
    drafts: () => business.list('socialPosts', { draftId }),
    published: () => world.standIns.sent.all().map(({ channel }) => channel),
    async uploadPhoto(width = 1080, height = 1080) {
      const picture = { id: 'photo', width, height };
      const ref = world.server.db.doc(`workspaces/${business.id}/images/photo`);
      await ref.set({ ...picture, jpeg: Buffer.from('jpeg') });
      return picture;
    },
  };
}

test("a post goes to Facebook and Instagram with its photo's public address", async () => {
  const { world, business, page, publish, uploadPhoto } = await startComposing();

  const outcomes = await publish({
    networks: ['facebook', 'instagram'],
    image: await uploadPhoto(),
  });

  const post = { text: TEXT, imageUrl: `${world.publicUrl}/i/${business.slug}/photo.jpg` };
  expect(outcomes).toMatchObject([{ status: 'posted' }, { status: 'posted' }]);
  expect([page.posts[0], page.instagram.posts[0]]).toMatchObject([post, post]);
});

test("nothing is posted anywhere when the stored photo breaks Instagram's limits", async () => {
  const { publish, published, uploadPhoto } = await startComposing();
  const claimedSquare = { ...(await uploadPhoto(500, 1440)), width: 1440 };

  const posting = publish({ networks: ['facebook', 'instagram'], image: claimedSquare });

  await expect(posting).rejects.toThrow('too tall for Instagram');
  expect(published()).toEqual([]);
});

test('a post to Instagram without a photo is refused under the photo field', async () => {
  const { publish } = await startComposing();

  await expect(publish({ networks: ['instagram'] })).rejects.toMatchObject({
    details: { field: 'image' },
  });
});

test('a double tap posts once', async () => {
  const { publish, published } = await startComposing();

  await Promise.all([publish(), publish(), publish()]);
  await publish();

  expect(published()).toEqual(['facebook']);
});

test('a sync adds figures to our own post instead of a copy of it', async () => {
  const { business, page, publish } = await startComposing();
  await publish();
  page.posts = page.posts.map((post) => ({ ...post, likes: 9 }));

  await business.member.call('syncSocialAccounts');

  expect(await business.list('socialPosts', { text: TEXT })).toMatchObject([
    { draftId, metrics: { likes: 9 } },
  ]);
});

test('a failed post keeps its draft and the reason', async () => {
  const { faults, publish, drafts } = await startComposing();
  faults.set('meta', 'refusing');

  await publish();

  expect(await drafts()).toMatchObject([
    { status: 'failed', text: TEXT, reason: expect.stringContaining('disallowed') },
  ]);
});

test('trying again posts only where it failed', async () => {
  const { faults, publish, published, uploadPhoto } = await startComposing();
  const image = await uploadPhoto();
  await publish({ image });
  faults.set('meta', 'down', { times: 1 });
  await publish({ networks: ['instagram'], image });

  await publish({ networks: ['facebook', 'instagram'], image });

  expect(published()).toEqual(['facebook', 'instagram']);
});

test('a post whose answer was lost is found on the network, not posted again', async () => {
  const { world, faults, publish, published } = await startComposing();
  faults.set('meta', 'dropping', { times: 1 });
  expect(await publish()).toMatchObject([{ status: 'failed' }]);

  world.clock.advance(30 * MINUTE);

  expect(await publish({ text: 'Edited meanwhile' })).toMatchObject([{ status: 'posted' }]);
  expect(published()).toEqual(['facebook']);
});

test('an unconfirmed post that is not listed yet can be tried again only after two minutes', async () => {
  const { world, page, faults, publish } = await startComposing();
  faults.set('meta', 'dropping', { times: 1 });
  await publish();
  page.posts.shift();

  await expect(publish()).rejects.toThrow('Wait two minutes');
  world.clock.advance(2 * MINUTE);

  expect(await publish()).toMatchObject([{ status: 'posted' }]);
});

test('a post that went out cannot be discarded', async () => {
  const { business, publish, drafts } = await startComposing();
  await publish();
  const postId = (await drafts())[0]?.id;

  await expect(business.member.call('discardSocialPost', { postId })).rejects.toThrow(
    'Only a post that failed',
  );
});
