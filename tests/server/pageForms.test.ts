import pMap from 'p-map';

import { formPage } from '@/dev/server/pages';
import { publishSequence } from '@/dev/server/sequences';
import { HOUR } from '@/domain/core/time';
import { question } from '@/domain/pages/templates/parts';
import type { Step } from '@/domain/sequences/types';
import { POSTS_FROM_ONE_NETWORK } from '@/functions/src/pages/routes';

import { ANN, startWithPage } from '../support/pages';
import { email, text } from '../support/sequences';

const PHONE = '+14155550132';

async function startWithSequence(steps: Step[] = [email('Welcome'), email('Later', 24)]) {
  const page = await startWithPage();
  const sequenceId = await publishSequence(page.business, { steps });
  await page.business.owner.call('linkForm', { pageId: page.pageId, sequenceId });
  return page;
}

test('a sign-up makes a Lead with the page as its source and the tags of the form', async () => {
  const { business, submit } = await startWithPage(formPage({ tags: ['spring'] }));

  await submit({ name: '  Ann   Lee ', email: ' Ann@Example.com' });

  expect(await business.list('contacts')).toMatchObject([
    { ...ANN, stage: 'lead', source: 'Spring offer', tags: ['spring'] },
  ]);
});

test('the same form posted ten times at once makes one contact, enrollment and welcome', async () => {
  const { world, business, submit } = await startWithSequence();

  const responses = await Promise.all(Array.from({ length: 10 }, () => submit()));
  await world.deliver();

  expect(responses.map(({ status }) => status)).toEqual(Array(10).fill(303));
  for (const name of ['contacts', 'submissions', 'enrollments'] as const) {
    expect(await business.list(name)).toHaveLength(1);
  }
  expect(world.sentTo(ANN.email)).toHaveLength(1);
});

test("a customer's email with another name changes nothing, and shows on the timeline", async () => {
  const { business, submit } = await startWithPage();
  const { id: contactId } = await business.addContact({ ...ANN, phone: PHONE, tags: ['vip'] });
  await business.owner.call('setContactStage', { contactId, stage: 'customer' });
  const before = await business.get('contacts', contactId);

  await submit({ name: 'Someone Else', phone: '' });

  expect(await business.list('contacts')).toEqual([before]);
  expect(await business.list('activities', { kind: 'submission' })).toMatchObject([
    { contactId, title: 'Signed up on Spring offer' },
  ]);
});

test('submitting again halfway through the sequence keeps the one enrollment and its schedule', async () => {
  const { world, business, submit } = await startWithSequence();
  await submit();
  await world.deliver();
  const before = await business.list('enrollments');

  world.clock.advance(12 * HOUR);
  await submit();

  expect(before).toMatchObject([{ status: 'active' }]);
  expect(await business.list('enrollments')).toEqual(before);
});

test.each([
  ['(415) 555-0132', 'US', PHONE],
  ['415.555.0132', 'US', PHONE],
  ['020 7946 0958', 'GB', '+442079460958'],
])('the phone %s in a %s workspace is stored as %s', async (typed, country, phone) => {
  const { business, submit } = await startWithPage(formPage(), country);

  await submit({ phone: typed });

  expect(await business.list('contacts')).toMatchObject([{ phone }]);
});

test('a ticked consent box is recorded with its wording and time, and lets texts go', async () => {
  const { world, business, submit } = await startWithSequence([text('Hello')]);

  await submit({ phone: PHONE, smsConsent: 'on' });
  await world.deliver();

  const wording = expect.stringContaining('texts from Acme Gardens');
  expect(await business.list('submissions')).toMatchObject([
    { textConsent: { isGiven: true, wording }, createdAt: world.clock.now() },
  ]);
  expect(world.sentTo(PHONE)).toHaveLength(1);
});

test.each(['a stranger', 'a known contact'])(
  'with the consent box unticked, %s gets no automatic text',
  async (who) => {
    const { world, business, submit } = await startWithSequence([text('Hello'), email('Welcome')]);
    if (who === 'a known contact') await business.addContact({ ...ANN, phone: PHONE });

    await submit({ phone: PHONE });
    await world.runMinuteJobs();

    expect(await business.list('enrollments')).toHaveLength(1);
    expect(world.sentTo(PHONE)).toEqual([]);
  },
);

test.each([
  ['Enter your email or phone number', { email: '' }],
  ['Tick this box so that we can text you', { email: '', phone: PHONE }],
  ['Enter an email address like name@example.com', { email: 'ann@' }],
  ['Enter your name', { name: ' ' }],
  ['Choose one of the options', { 'question-size': 'Huge' }],
  ['Use at most 300 characters', { 'question-street': 'a'.repeat(301) }],
])('a post is sent back with "%s"', async (message, typed) => {
  const { business, submit } = await startWithPage(
    formPage({
      fields: { name: 'required', email: 'optional', phone: 'optional' },
      questions: [question('choice', 'Size', ['Small', 'Large']), question('short', 'Street')],
    }),
  );

  const response = await submit(typed);

  expect(response.status).toBe(422);
  expect(await response.text()).toContain(message);
  expect(await business.list('contacts')).toEqual([]);
});

test('a field that the form does not ask for is ignored', async () => {
  const fields = { name: 'required', email: 'required', phone: 'off' } as const;
  const { business, submit } = await startWithPage(formPage({ fields }));

  await submit({ phone: PHONE, smsConsent: 'on', stage: 'customer' });

  expect(await business.list('contacts')).toMatchObject([{ phone: null, stage: 'lead' }]);
});

test("a form can lead on to the business's own site, which the page's policy allows", async () => {
  const form = formPage({ ending: 'redirect', redirectUrl: 'example.com/next' });
  const { world, url, submit } = await startWithPage(form);

  const policy = (await world.fetch(url)).headers.get('content-security-policy');

  expect(policy).toContain("form-action 'self' https:");
  expect((await submit()).headers.get('location')).toBe('https://example.com/next');
});

test('a bot that fills the trap is thanked and leaves nothing behind', async () => {
  const { business, submit } = await startWithPage();

  expect((await submit({ 'leave-empty': 'hello' })).status).toBe(303);
  expect(await business.list('contacts')).toEqual([]);
});

test('an oversized post is refused', async () => {
  const { submit } = await startWithPage();

  expect((await submit({ name: 'a'.repeat(300_000) })).status).toBe(413);
});

test('one network gets a thousand posts in before it is told to wait, and others go on', async () => {
  const { world, url } = await startWithPage();
  const postFrom = async (address: string) => {
    const body = new URLSearchParams({ 'leave-empty': 'so that nothing is written' });
    const headers = { 'x-forwarded-for': address };
    return (await world.fetch(url, { method: 'POST', headers, body })).status;
  };

  const crowd = Array(POSTS_FROM_ONE_NETWORK.limit).fill('198.51.100.1');

  expect(new Set(await pMap(crowd, postFrom, { concurrency: 100 }))).toEqual(new Set([303]));
  expect([await postFrom('198.51.100.1'), await postFrom('198.51.100.2')]).toEqual([429, 303]);
});
