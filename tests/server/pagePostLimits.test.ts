import type { Request, RequestHandler, Response } from 'express';

import { limitPostsFromOneNetwork } from '@/functions/src/pages/postLimits';

import { startWithPage } from '../support/pages';

/** Asks the limiter itself, since a thousand real posts take seconds. */
function postFrom(limiter: RequestHandler, ip: string | undefined) {
  const request = { ip, params: {}, headers: {} } as Request;
  const response = { headersSent: true } as Response;
  return new Promise((resolve) => {
    limiter(request, response, (refusal?: unknown) => resolve(refusal ?? 'let in'));
  });
}

test.each([
  ['one network', '198.51.100.1'],
  ['an unknown address', undefined],
])('%s gets a thousand posts in before it is told to wait, and others go on', async (_, ip) => {
  const limiter = limitPostsFromOneNetwork();

  for (let count = 0; count < 1000; count += 1) expect(await postFrom(limiter, ip)).toBe('let in');

  expect(await postFrom(limiter, ip)).toMatchObject({ code: 'resource-exhausted' });
  expect(await postFrom(limiter, '198.51.100.2')).toBe('let in');
});

test("a post counts against its network's allowance and its page's", async () => {
  const { submit } = await startWithPage();

  expect((await submit()).headers.get('ratelimit')).toMatch(/r=999;.*r=4999;/);
});

test('an oversized post is refused', async () => {
  const { submit } = await startWithPage();

  expect((await submit({ name: 'a'.repeat(300_000) })).status).toBe(413);
});
