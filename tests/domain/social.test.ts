import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findPostProblem } from '@/domain/social/posts';
import { parseChannel } from '@/domain/social/youtubeChannel';

const CHANNEL_ID = 'UC_x5XG1OV2P6uZZ5FSM9Ttw';

function instagramProblem(text: string, width = 1000, height = 1000) {
  const image = { id: 'photo', width, height };
  return findPostProblem({ networks: ['instagram'], text, image })?.message;
}

test('a post needs text or a photo', () => {
  expect(findPostProblem({ networks: ['facebook'], text: '', image: null })?.field).toBe('text');
});

test('an empty post for Instagram is asked for a photo, since text alone would not do', () => {
  expect(findPostProblem({ networks: ['instagram'], text: '', image: null })?.field).toBe('image');
});

test("Instagram's limits do not hold for Facebook", () => {
  const text = '#garden '.repeat(400);
  expect(findPostProblem({ networks: ['facebook'], text, image: null })).toBeNull();
});

test.each([
  ['🌱', 2200, 'Instagram allows 2,200 characters, and this has 2,201'],
  ['#café', 30, 'Instagram allows 30 hashtags, and this has 31'],
  ['@fern ', 20, 'Instagram allows 20 mentions, and this has 21'],
])('Instagram takes "%s" %i times and no more', (word, limit, message) => {
  expect(instagramProblem(word.repeat(limit))).toBeUndefined();
  expect(instagramProblem(word.repeat(limit + 1))).toBe(message);
});

test('email addresses and links count as neither mentions nor hashtags', () => {
  expect(instagramProblem('hi@example.com https://example.com/#top '.repeat(31))).toBeUndefined();
});

test('Instagram takes photos from 4:5 to 1.91:1', () => {
  expect(instagramProblem('', 800, 1000)).toBeUndefined();
  expect(instagramProblem('', 1910, 1000)).toBeUndefined();
  expect(instagramProblem('', 799, 1000)).toMatch(/too tall/);
  expect(instagramProblem('', 1911, 1000)).toMatch(/too wide/);
});

test.each([
  ['fern', { forHandle: '@fern' }],
  [' @Fern.Studio ', { forHandle: '@Fern.Studio' }],
  ['youtube.com/@fern', { forHandle: '@fern' }],
  ['https://m.youtube.com/@fern/videos?si=abc', { forHandle: '@fern' }],
  ['https://www.youtube.com/@jard%C3%ADn', { forHandle: '@jardín' }],
  [`https://www.youtube.com/channel/${CHANNEL_ID}`, { id: CHANNEL_ID }],
  [CHANNEL_ID, { id: CHANNEL_ID }],
  ['www.youtube.com/user/fern', { forUsername: 'fern' }],
  ['https://www.youtube.com/watch?v=abc', null],
  ['https://example.com/@fern', null],
  ['Fern Studio', null],
  ['', null],
])('the channel "%s" is read as %o', (typed, filter) => {
  expect(parseChannel(typed)).toEqual(filter);
});

test('a handle names the same channel alone as in its link', () => {
  const property = fc.property(fc.stringMatching(/^[a-z0-9_.-]{3,30}$/), (handle) => {
    expect(parseChannel(`https://youtube.com/@${handle}`)).toEqual({ forHandle: `@${handle}` });
    expect(parseChannel(handle)).toEqual({ forHandle: `@${handle}` });
  });
  fc.assert(property, { seed: 8 });
});
