import { randomUUID } from 'node:crypto';

import { PHONE_BROWSER } from '@/dev/server/pages';
import { HOUR } from '@/domain/core/time';
import type { LinkChannel, Wording } from '@/domain/sales/linkMessage';

import { startWorld } from '../support/world';

const PHONE = '+14155550132';
const EMAIL = 'maya@example.com';
const FROM_A_PHONE = { headers: PHONE_BROWSER };

async function setUp({ hasReviewLink = true } = {}) {
  const world = await startWorld();
  const business = await world.createBusiness();
  const contact = await business.addContact({ phone: PHONE, email: EMAIL });
  if (hasReviewLink) {
    await business.owner.call('setReviewLink', { reviewUrl: ' example.com/acme ' });
  }
  const request = { reviewRequestId: randomUUID(), contactId: contact.id, body: 'How did we do?' };
  return {
    world,
    business,
    ask: (channel: LinkChannel, wording: Partial<Wording> = {}) =>
      business.member.call('sendReviewRequest', { ...request, channel, ...wording }),
    stored: () => business.get('reviewRequests', request.reviewRequestId),
  };
}

describe('a review request', () => {
  it('is an email with a button to the personal link, sent once on a double tap', async () => {
    const { world, business, ask, stored } = await setUp();

    await Promise.all([ask('email'), ask('email')]);
    await world.deliver();

    const link = `${world.publicUrl}/r/${business.slug}/${(await stored()).token}`;
    expect(world.sentTo(EMAIL)).toHaveLength(1);
    expect(world.lastSentTo(EMAIL).html).toMatch(new RegExp(`href="${link}"[^>]*>Leave a review<`));
  });

  it.each([
    ['channel', 'sms', {}],
    ['subject', 'email', { subject: 'A small favor' }],
    ['message', 'email', { body: 'How is the patio?' }],
  ] as const)(
    'is not passed off as sent when a repeat has another %s',
    async (_, channel, edits) => {
      const { ask } = await setUp();
      await ask('email');

      await expect(ask(channel, edits)).rejects.toThrow('Your first try was sent');
    },
  );

  it('is refused, and not recorded, for a contact who texted STOP', async () => {
    const { business, ask } = await setUp();
    await business.receiveText(PHONE, 'STOP');

    await expect(ask('sms')).rejects.toThrow('Opted out of texts');
    expect(await business.list('reviewRequests')).toEqual([]);
  });

  it('is refused until the business has a review link', async () => {
    const { ask } = await setUp({ hasReviewLink: false });

    await expect(ask('sms')).rejects.toThrow('add a review link in Settings');
  });
});

describe("the customer's link", () => {
  async function setUpSentLink() {
    const parts = await setUp();
    await parts.ask('sms');
    await parts.world.deliver();
    return { ...parts, link: parts.world.lastSentTo(PHONE).text.split(' ').at(-1) ?? '' };
  }

  it("goes straight to the business's current review address", async () => {
    const { world, business, link } = await setUpSentLink();
    await business.owner.call('setReviewLink', { reviewUrl: 'example.com/new?stars=5' });

    const response = await world.fetch(link, FROM_A_PHONE);

    expect(response.status).toBe(302);
    expect(response.headers.get('location')).toBe('https://example.com/new?stars=5');
  });

  it('thanks the customer once the business has removed its review link', async () => {
    const { world, business, link } = await setUpSentLink();
    await business.owner.call('setReviewLink', { reviewUrl: ' ' });

    const response = await world.fetch(link, FROM_A_PHONE);

    expect(await response.text()).toContain('is not collecting reviews right now');
  });

  it('records only the first click', async () => {
    const { world, business, link, stored } = await setUpSentLink();
    const firstClickAt = world.clock.now();

    await Promise.all([world.fetch(link, FROM_A_PHONE), world.fetch(link, FROM_A_PHONE)]);
    world.clock.advance(HOUR);
    await world.fetch(link, FROM_A_PHONE);

    expect((await stored()).clickedAt).toBe(firstClickAt);
    expect(await business.list('activities', { kind: 'review' })).toMatchObject([
      { title: 'Review requested' },
      { title: 'Clicked the review link' },
    ]);
  });

  it("does not take a messaging app's preview for a click", async () => {
    const { world, link, stored } = await setUpSentLink();
    const headers = { 'user-agent': 'facebookexternalhit/1.1 Facebot Twitterbot/1.0' };

    expect((await world.fetch(link, { headers })).status).toBe(302);
    expect((await stored()).clickedAt).toBeNull();
  });

  it('is not found when it was cut short', async () => {
    const { world, link } = await setUpSentLink();

    expect((await world.fetch(link.slice(0, -1), FROM_A_PHONE)).status).toBe(404);
  });
});

it('the review link must be a web address', async () => {
  const { business } = await setUp();

  const saving = business.owner.call('setReviewLink', { reviewUrl: 'javascript:alert(1)' });

  await expect(saving).rejects.toMatchObject({ details: { field: 'reviewUrl' } });
});
