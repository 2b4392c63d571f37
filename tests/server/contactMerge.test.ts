import { expect, test } from 'vitest';

import { publishEvent } from '@/dev/server/events';
import { publishPage } from '@/dev/server/pages';
import { connectPayments, createPaymentLink } from '@/dev/server/sales';
import { publishSequence } from '@/dev/server/sequences';
import { DAY, MINUTE } from '@/domain/core/time';
import { RECORD_COLLECTIONS } from '@/functions/src/contacts/records';

import { type } from '../support/messages';
import { email as emailStep } from '../support/sequences';
import { startWorld } from '../support/world';

async function startWithTwoContacts() {
  const world = await startWorld();
  const business = await world.createBusiness();
  const survivor = await business.addContact({ name: 'Maya Chen' });
  const duplicate = await business.addContact({ name: 'May Quillfeather' });
  const pair = { contactId: duplicate.id, survivorId: survivor.id };
  const merge = () => business.member.call('mergeContacts', pair);
  return { world, business, survivor, duplicate, merge };
}

async function payAndRegister(world, business, contactId) {
  await connectPayments(world, business);
  await createPaymentLink(business, { contactId, description: 'Patio for May Quillfeather' });
  const { eventId } = await publishEvent(business);
  await business.member.call('addGuest', { eventId, contactId });
}

test("a merged contact's payment, registration and opt-out are all on the survivor", async () => {
  const { world, business, survivor, duplicate, merge } = await startWithTwoContacts();
  await payAndRegister(world, business, duplicate.id);
  await business.receiveText(duplicate.phone, 'STOP');

  await merge();

  const onSurvivor = { contactId: survivor.id, contactName: 'Maya Chen' };
  expect(await business.list('paymentLinks')).toMatchObject([onSurvivor]);
  expect(await business.list('registrations')).toMatchObject([onSurvivor]);
  expect(await business.list('contacts')).toMatchObject([{ id: survivor.id, smsOptOut: true }]);
});

test('a member cannot undo an opt-out that the person made before the merge', async () => {
  const { business, survivor, duplicate, merge } = await startWithTwoContacts();
  await business.receiveText(duplicate.phone, 'STOP');
  await merge();

  await expect(
    business.owner.call('setOptOut', { contactId: survivor.id, channel: 'sms', isOut: false }),
  ).rejects.toThrow('Only they can undo');
});

test('two conversations become one, with every message and the latest on top', async () => {
  const { world, business, survivor, duplicate, merge } = await startWithTwoContacts();
  await business.receiveText(survivor.phone, 'From home');
  world.clock.advance(MINUTE);
  await business.receiveText(duplicate.phone, 'From work');

  await merge();

  expect(await business.list('messages', { contactId: survivor.id })).toHaveLength(2);
  expect(await business.list('conversations')).toMatchObject([
    { id: survivor.id, inInbox: true, snippet: 'From work', unreadCount: 2 },
  ]);
});

test("STOP from the merged contact's phone reaches the survivor and stops their texts", async () => {
  const { business, survivor, duplicate, merge } = await startWithTwoContacts();
  await merge();

  await business.receiveText(duplicate.phone, 'STOP');

  expect(await business.list('messages')).toMatchObject([{ contactId: survivor.id }]);
  await expect(type(business, survivor, 'sms')).rejects.toThrow('Opted out of texts');
});

test('a second phone that was removed starts a new contact', async () => {
  const { business, survivor, duplicate, merge } = await startWithTwoContacts();
  await merge();
  const secondPhone = { contactId: survivor.id, channel: 'sms', value: duplicate.phone } as const;

  await business.member.call('removeOtherAddress', secondPhone);
  await business.receiveText(duplicate.phone, 'Hello');

  expect(await business.list('contacts')).toMatchObject([
    { id: survivor.id, otherAddresses: [{ value: duplicate.email }] },
    { phone: duplicate.phone },
  ]);
});

test('two members who merge a pair in opposite directions at once leave one contact', async () => {
  const { business, survivor, duplicate, merge } = await startWithTwoContacts();
  const otherWay = { contactId: survivor.id, survivorId: duplicate.id };

  await Promise.allSettled([merge(), business.owner.call('mergeContacts', otherWay)]);

  expect(await business.list('contacts')).toMatchObject([
    { otherAddresses: [{ channel: 'sms' }, { channel: 'email' }] },
  ]);
});

test('a contact cannot be merged into itself', async () => {
  const { business, survivor } = await startWithTwoContacts();

  await expect(
    business.member.call('mergeContacts', { contactId: survivor.id, survivorId: survivor.id }),
  ).rejects.toThrow('two different contacts');
});

test('merging a new contact into a deleted one restores them, with what was typed', async () => {
  const { business, survivor } = await startWithTwoContacts();
  await business.member.call('deleteContact', { contactId: survivor.id });
  const typed = { contactId: 'new', name: 'Maya', email: survivor.email, tags: ['patio'] };

  await business.member.call('mergeTypedContact', { ...typed, survivorId: survivor.id });

  expect(await business.get('contacts', survivor.id)).toMatchObject({
    deletedAt: null,
    tags: ['patio'],
  });
});

test('a typed phone that a third contact has makes a possible duplicate, until dismissed', async () => {
  const { business, survivor, duplicate: third } = await startWithTwoContacts();
  const typed = { contactId: 'new', name: 'Maya', email: survivor.email, phone: third.phone };

  await business.member.call('mergeTypedContact', { ...typed, survivorId: survivor.id });
  expect(await business.list('contacts')).toMatchObject([
    { possibleDuplicateIds: [third.id], otherAddresses: [] },
    { possibleDuplicateIds: [survivor.id] },
  ]);

  await business.member.call('dismissDuplicate', { contactId: survivor.id, otherId: third.id });
  expect(await business.list('contacts', { possibleDuplicateIds: [] })).toHaveLength(2);
});

async function dumpWorkspace(world, business) {
  const collections = await world.server.db.doc(`workspaces/${business.id}`).listCollections();
  const lists = await Promise.all(collections.map((collection) => collection.get()));
  return lists.flatMap(({ docs }) =>
    docs.map((each) => JSON.stringify([each.ref.path, each.data()])),
  );
}

async function giveEveryKindOfRecord(world, business, { id: contactId, name, email, phone }) {
  const { call, uid } = business.owner;
  const { voice } = world.standIns;
  const soon = world.clock.now() + DAY;
  const booking = { salesCallId: 'booking', memberId: uid, startAt: soon, durationMin: 30 };
  const request = { reviewRequestId: 'review', channel: 'sms', body: 'How did we do?' };
  const sequenceId = await publishSequence(business, { steps: [emailStep('Welcome')] });

  await payAndRegister(world, business, contactId);
  await world.postForm((await publishPage(business)).url, { name, email, phone });
  await call('enrollContact', { requestId: 'enroll', sequenceId, contactId });
  await call('saveTask', { taskId: 'task', title: name, assigneeId: uid, dueAt: soon, contactId });
  await call('bookSalesCall', { ...booking, contactId });
  await call('setReviewLink', { reviewUrl: 'example.com/acme' });
  await call('sendReviewRequest', { ...request, contactId });
  await voice.leaveVoicemail(await voice.callBusiness(phone, business.number), `It's ${name}`);

  for (const collection of RECORD_COLLECTIONS) {
    expect(await business.list(collection, { contactId }), collection).not.toEqual([]);
  }
}

test('after a merge no record of any kind points at the duplicate', async () => {
  const { world, business, duplicate, merge } = await startWithTwoContacts();
  await giveEveryKindOfRecord(world, business, duplicate);

  await merge();

  const records = await dumpWorkspace(world, business);
  expect(records.filter((record) => record.includes(duplicate.id))).toEqual([]);
});

test('30 days after a deletion nothing names the person, though their payment stays', async () => {
  const { world, business, duplicate: person } = await startWithTwoContacts();
  const { id, name, email, phone } = person;
  await giveEveryKindOfRecord(world, business, person);
  await business.member.call('deleteContact', { contactId: id });

  world.clock.advance(30 * DAY);
  await world.runHourlyJobs();

  const namesPerson = (record) => [id, name, email, phone].some((trace) => record.includes(trace));
  expect((await dumpWorkspace(world, business)).filter(namesPerson)).toEqual([]);
  expect(await business.list('paymentLinks')).toMatchObject([{ amountMinor: 12_000 }]);
});
