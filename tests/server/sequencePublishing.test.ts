import { formPage, PHONE_BROWSER, publishPage, savePage } from '@/dev/server/pages';
import { publishSequence } from '@/dev/server/sequences';
import { MINUTE } from '@/domain/core/time';

import { email, startEnrolled, startSequence, text } from '../support/sequences';
import { startWorld } from '../support/world';

describe('publishing', () => {
  test('is refused for a faulty draft or a missing setting, naming the cause', async () => {
    const business = await (
      await startWorld()
    ).createBusiness({ postalAddress: '', number: false });
    const causes = {
      'Step 2 has an unknown field: {{nickname}}': [
        email('A'),
        email('B', 1, { body: 'Hi {{nickname}}' }),
      ],
      'postal address': [email('A')],
      'Choose a business number': [text('A')],
      'an id of its own': [email('A'), email('A')],
      'steps[0]': [null],
    };

    for (const [cause, steps] of Object.entries(causes)) {
      await expect(publishSequence(business, { steps })).rejects.toMatchObject({
        name: 'Refusal',
        message: expect.stringContaining(cause),
      });
    }
  });

  test('is refused while a step links to a page that is not published', async () => {
    const { business, republish } = await startSequence([email('A')]);
    const pageId = await savePage(business, formPage());

    const publishing = republish({ steps: [email('A', 0, { body: '{{page_link}}', pageId })] });

    await expect(publishing).rejects.toThrow('Step 1 links to a page that is not published');
  });

  test('pausing and deleting are for the member who owns the sequence', async () => {
    const { business, sequenceId } = await startSequence([email('A')]);

    for (const name of ['publishSequence', 'setSequenceActive', 'deleteSequence']) {
      const asking = business.member.callUntyped(name, { sequenceId, active: false });
      await expect(asking).rejects.toMatchObject({ code: 'permission-denied' });
    }
  });
});

test("a test of a step goes once to the member's own address, and into no conversation", async () => {
  const { world, business } = await startSequence([email('A')]);
  const request = { testId: 'one', channel: 'email', subject: 'Hello', body: 'Hi Maya' } as const;

  await business.member.call('sendStepTest', request);
  await business.member.call('sendStepTest', request);
  await world.deliver();

  expect(world.sentTo(business.member.email)).toMatchObject([{ subject: '[Test] Hello' }]);
  expect(await business.list('messages')).toEqual([]);
});

describe('a link in a step', () => {
  async function startWithLinks(body = 'See https://example.com/a?b=1. Or https://example.com/c') {
    const running = await startEnrolled([email('A', 0, { body })]);
    const { text: sent } = running.world.lastSentTo(running.contact.email);
    const click = (link, init = {}) =>
      running.world.fetch(link, { headers: PHONE_BROWSER, ...init });
    return { ...running, sent, click, links: sent.match(/\S+\/l\/\w+/g) ?? [] };
  }

  test('leads to the address that was written, and counts one click for each person', async () => {
    const { world, links, click, count } = await startWithLinks();
    world.clock.advance(MINUTE);

    const answers = await Promise.all(links.map((link) => click(link)));

    expect(answers.map(({ headers }) => headers.get('location'))).toEqual([
      'https://example.com/a?b=1',
      'https://example.com/c',
    ]);
    expect(await count('step:A:clicked')).toBe(1);
  });

  test('counts no click from a scanner', async () => {
    const {
      world,
      links: [link],
      click,
      count,
    } = await startWithLinks();

    await click(link);
    world.clock.advance(MINUTE);
    await click(link, { method: 'HEAD' });
    await click(link, { headers: { 'user-agent': 'facebookexternalhit/1.1 Twitterbot/1.0' } });
    await click(link, { headers: { ...PHONE_BROWSER, 'sec-purpose': 'prefetch' } });

    expect(await count('step:A:clicked')).toBe(0);
  });

  test('leads nowhere once it is altered', async () => {
    const { links, click } = await startWithLinks();

    expect((await click(`${links[0]}7?to=https://example.org`)).status).toBe(404);
  });

  test("is left as it is if it holds the contact's own words", async () => {
    const { sent, links } = await startWithLinks('https://{{first_name}}.example.com/');

    expect(links).toEqual([]);
    expect(sent).toContain('https://Maya.example.com/');
  });

  test('to a page leads to that page', async () => {
    const { world, business, republish, enroll, wait, got } = await startSequence([text('A')]);
    const { pageId, url } = await publishPage(business);
    await republish({ steps: [text('A', 0, { body: '{{page_link}}', pageId })] });

    await enroll();
    await wait(0);

    expect((await world.fetch(got()[0])).headers.get('location')).toBe(url);
  });
});
