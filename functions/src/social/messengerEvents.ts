import pMap from 'p-map';

import type { Arrival } from '@/domain/contacts/arrival';
import { isId } from '@/domain/core/fields';
import type { OutboundMessage } from '@/domain/messages/types';

import { atomically, type Changes } from '../core/changes';
import { doc, exists, read, readData } from '../core/documents';
import type { Tenant } from '../core/server';
import { idFrom } from '../core/tokens';
import { inTurn } from '../core/turns';
import { readAddress } from '../intake/addresses';
import { admitContact } from '../intake/admitContact';
import { addToThread } from '../messages/conversations';
import { receiveMessage } from '../messages/inbound/receive';
import { newOutboundMessage, outboundMessages } from '../messages/outbound/queue';
import { applyOutcome } from '../messages/outbound/status';
import type { CustomerMessage, Delivery, Echo, MessengerEvent } from '../providers/meta/webhook';
import { ProviderError } from '../providers/providerError';
import { asPage, metaOf } from './access';

/** Empty if we know their name already, or Meta will not tell it. Their next message asks again. */
async function findMissingName(tenant: Tenant, personId: string): Promise<string> {
  const { contactId } = (await readAddress(tenant, 'messenger', personId)).record;
  if (contactId && (await readData(doc(tenant, 'contacts', contactId)))?.isNamed) return '';
  try {
    return await asPage(tenant, (page) => metaOf(tenant).messenger.readName(page, personId));
  } catch (error) {
    if (error instanceof ProviderError) return '';
    throw error;
  }
}

async function receive(tenant: Tenant, changes: Changes, sender: Arrival, event: CustomerMessage) {
  const contact = await receiveMessage(tenant, changes, {
    providerId: event.mid,
    channel: 'messenger',
    address: event.personId,
    sender,
    body: event.text,
    attachmentNames: event.attachmentNames,
    createdAt: event.at,
  });
  const lastMessengerAt = Math.min(event.at, tenant.now());
  if (contact && lastMessengerAt > (contact.lastMessengerAt ?? 0)) {
    // A merged contact can have two ids, and the window is open for the one that wrote last.
    changes.update(doc(tenant, 'contacts', contact.id), {
      messengerId: event.personId,
      lastMessengerAt,
    });
  }
}

/** The echo of our own message proves that it went, even if the Send API's answer was lost. */
async function confirmSent(tenant: Tenant, changes: Changes, messageId: string, echo: Echo) {
  const seen = await read(outboundMessages(tenant).doc(messageId));
  if (!exists(seen) || seen.data().status === 'delivered') return;
  applyOutcome(tenant, changes, seen, { status: 'sent', providerId: echo.mid });
  // A delivery's watermark is on Meta's clock, so the time that it is held against must be too.
  changes.update(seen.ref, { sentAt: echo.at });
}

/** Shows an answer given in Facebook's own inbox, so that nobody answers a second time. */
async function addOutsideAnswer(tenant: Tenant, changes: Changes, person: Arrival, echo: Echo) {
  const ref = doc(tenant, 'messages', idFrom('messenger', echo.mid));
  if ((await read(ref)).exists) return;
  const { contact } = await admitContact(tenant, changes, person);
  const message: OutboundMessage = {
    ...newOutboundMessage(tenant, {
      id: ref.id,
      contactId: contact.id,
      channel: 'messenger',
      address: echo.personId,
      body: echo.text || echo.attachmentNames.join(', '),
      origin: { kind: 'typed' },
    }),
    status: 'sent',
    providerId: echo.mid,
    nextTryAt: null,
    sentAt: echo.at,
    createdAt: Math.min(echo.at, tenant.now()),
  };
  const conversation = await readData(doc(tenant, 'conversations', contact.id));
  if (message.createdAt < (conversation?.lastMessageAt ?? 0)) changes.create(ref, message);
  else addToThread(tenant, changes, message);
}

async function markDelivered(tenant: Tenant, changes: Changes, { personId, at, mids }: Delivery) {
  const { docs } = await outboundMessages(tenant)
    .where('address', '==', personId)
    .where('status', '==', 'sent')
    .get();
  for (const seen of docs) {
    const { providerId, sentAt } = seen.data();
    const isCovered = (sentAt ?? Infinity) <= at || mids.includes(providerId ?? '');
    if (isCovered) applyOutcome(tenant, changes, seen, { status: 'delivered' });
  }
}

function stage(tenant: Tenant, changes: Changes, person: Arrival, event: MessengerEvent) {
  if (event.kind === 'message') return receive(tenant, changes, person, event);
  if (event.kind === 'delivery') return markDelivered(tenant, changes, event);
  return event.reference && isId(event.reference)
    ? confirmSent(tenant, changes, event.reference, event)
    : addOutsideAnswer(tenant, changes, person, event);
}

async function handlePerson(tenant: Tenant, personId: string, events: MessengerEvent[]) {
  const name = await findMissingName(tenant, personId);
  const person = { source: 'Messenger', messengerId: personId, name };
  await inTurn(`messenger ${tenant.workspace.id} ${personId}`, async () => {
    for (const event of events) {
      await atomically(tenant, (changes) => stage(tenant, changes, person, event));
    }
  });
}

/** Takes each person's events in order, and people side by side. Safe to repeat. */
export async function handleMessengerEvents(tenant: Tenant, events: MessengerEvent[]) {
  const eventsOf = (personId: string) => events.filter((event) => event.personId === personId);
  await pMap(new Set(events.map(({ personId }) => personId)), (personId) =>
    handlePerson(tenant, personId, eventsOf(personId)),
  );
}
