import { randomUUID } from 'node:crypto';

import { atomically } from '@/functions/src/core/changes';
import { queueMessage } from '@/functions/src/messages/outbound/queue';

import { startWorld } from './world';

export async function startWithContact(overrides = {}) {
  const world = await startWorld(overrides);
  const business = await world.createBusiness();
  return { world, business, contact: await business.addContact() };
}

/** Has a member write to the contact, and returns the message's id. */
export async function type(business, contact, channel, body = 'Hello', fields = {}) {
  const input = { messageId: randomUUID(), contactId: contact.id, channel, body, ...fields };
  await business.member.call('sendMessage', input);
  return input.messageId;
}

/** Queues one campaign message for each contact, and returns their ids. */
export async function queueCampaign(business, contacts, channel) {
  const tenant = await business.tenant();
  return atomically(tenant, (changes) =>
    contacts.map((contact) => {
      const id = randomUUID();
      queueMessage(tenant, changes, {
        id,
        contactId: contact.id,
        channel,
        address: channel === 'sms' ? contact.phone : contact.email,
        subject: 'News',
        body: 'Spring offer',
        origin: { kind: 'bulk', label: 'Spring' },
      });
      return id;
    }),
  );
}
