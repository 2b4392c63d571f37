import { formPage } from '@/dev/server/pages';
import { publishSequence } from '@/dev/server/sequences';
import { HOUR } from '@/domain/core/time';
import type { Step } from '@/domain/sequences/types';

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

test('a post with a wrong field is sent back, and makes no contact', async () => {
  const { business, submit } = await startWithPage();

  const response = await submit({ email: 'ann@' });

  expect(response.status).toBe(422);
  expect(await response.text()).toContain('Enter an email address like name@example.com');
  expect(await business.list('contacts')).toEqual([]);
});

function multipartOf(fields: Record<string, string>) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  return body;
}

test.each<[string, RequestInit]>([
  ['as a multipart form', { body: multipartOf({ ...ANN, phone: PHONE, smsConsent: 'on' }) }],
  [
    'as JSON',
    {
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ...ANN, phone: 4155550132, smsConsent: true }),
    },
  ],
  [
    'with repeated fields',
    {
      body: new URLSearchParams(
        'name=Ann+Lee&email=ann@example.com&email=&phone=4155550132&smsConsent=no&smsConsent=yes',
      ),
    },
  ],
])('a sign-up sent %s is read like any other', async (_, post) => {
  const { world, business, url } = await startWithPage();

  await world.fetch(url, { method: 'POST', ...post });

  expect(await business.list('contacts')).toMatchObject([
    { ...ANN, phone: PHONE, smsConsent: 'given' },
  ]);
});

test('a multipart form that was cut short is refused', async () => {
  const { world, url } = await startWithPage();
  const headers = { 'content-type': 'multipart/form-data; boundary=edge' };
  const body = '--edge\r\nContent-Disposition: form-data; name="name"\r\n\r\nAnn';

  expect((await world.fetch(url, { method: 'POST', headers, body })).status).toBe(400);
});

test("a form can lead on to the business's own site, which the page's policy allows", async () => {
  const form = formPage({ ending: 'redirect', redirectUrl: 'example.com/next' });
  const { world, url, submit } = await startWithPage(form);

  const policy = (await world.fetch(url)).headers.get('content-security-policy');

  expect(policy).toContain("form-action 'self' https:");
  expect((await submit()).headers.get('location')).toBe('https://example.com/next');
});

test('a bot that fills the trap leaves nothing behind', async () => {
  const { business, submit } = await startWithPage();

  expect((await submit({ 'leave-empty': 'hello' })).status).toBe(422);
  expect(await business.list('contacts')).toEqual([]);
});

test('the fields ask for the right keyboards and autofill, and consent starts unticked', async () => {
  const page = await (await startWithPage()).html();

  expect(page).toMatch(/<input name="email"[^>]* type="email" autocomplete="email"/i);
  expect(page).toMatch(/<input name="phone"[^>]* type="tel" autocomplete="tel"/i);
  expect(page).toContain('<input name="smsConsent" type="checkbox"/>');
});
