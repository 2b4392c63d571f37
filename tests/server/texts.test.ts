import { MINUTE } from '@/domain/core/time';

import { startWithContact, type } from '../support/messages';

test('a text from a stranger makes a contact with an unread conversation', async () => {
  const { business } = await startWithContact();

  await business.receiveText('+14155550132', 'Do you do hedges?');

  expect(await business.list('conversations', { inInbox: true })).toMatchObject([
    { contactName: '(415) 555-0132', snippet: 'Do you do hedges?', unreadCount: 1, channel: 'sms' },
  ]);
});

test('a text that the gateway repeats is filed once', async () => {
  const { business, contact } = await startWithContact();

  await Promise.all([1, 2, 3].map(() => business.receiveText(contact.phone, 'Hi', { id: 'same' })));

  expect(await business.list('messages')).toHaveLength(1);
  expect(await business.get('conversations', contact.id)).toMatchObject({ unreadCount: 1 });
});

describe('opting out', () => {
  test('"Stop" opts out, and no text can then be sent', async () => {
    const { business, contact } = await startWithContact();

    await business.receiveText(contact.phone, 'Stop');

    expect(await business.get('contacts', contact.id)).toMatchObject({ smsOptOut: true });
    await expect(type(business, contact, 'sms')).rejects.toThrow('Opted out of texts');
  });

  test("a stranger's first text can be STOP", async () => {
    const { business } = await startWithContact();

    await business.receiveText('+14155550132', 'STOP');

    expect(await business.list('contacts', { phone: '+14155550132' })).toMatchObject([
      { smsOptOut: true },
    ]);
  });

  test('START undoes the opt-out', async () => {
    const { world, business, contact } = await startWithContact();
    await business.receiveText(contact.phone, 'STOP');
    world.clock.advance(MINUTE);

    await business.receiveText(contact.phone, 'start');

    expect(await business.get('contacts', contact.id)).toMatchObject({ smsOptOut: false });
  });

  test('an older START that arrives late does not undo a STOP', async () => {
    const { world, business, contact } = await startWithContact();
    await business.receiveText(contact.phone, 'STOP');

    await business.receiveText(contact.phone, 'START', { at: world.clock.now() - MINUTE });

    expect(await business.get('contacts', contact.id)).toMatchObject({ smsOptOut: true });
  });

  test('an opt-out follows its number to another contact', async () => {
    const { business, contact } = await startWithContact();
    await business.receiveText(contact.phone, 'STOP');
    await business.addContact({ contactId: contact.id, phone: null });

    expect(await business.addContact({ phone: contact.phone })).toMatchObject({ smsOptOut: true });
  });

  test('HELP is answered with the business and the way out', async () => {
    const { world, business, contact } = await startWithContact();

    await business.receiveText(contact.phone, 'help');
    await world.deliver();

    expect(world.lastSentTo(contact.phone).text).toMatch(/^Acme Gardens: .*Reply STOP/);
  });
});

describe('delivery reports', () => {
  test('a text stays delivered when "sent" arrives after "delivered"', async () => {
    const { world, business, contact } = await startWithContact();
    const id = await type(business, contact, 'sms');
    await world.deliver();

    await world.standIns.telephony.reportStatus(world.lastSentTo(contact.phone), 'delivered');
    await world.standIns.telephony.reportStatus(world.lastSentTo(contact.phone), 'sent');

    expect(await business.get('messages', id)).toMatchObject({ status: 'delivered' });
  });

  test('a repeated failure of the first attempt does not fail its retry', async () => {
    const { world, business, contact } = await startWithContact();
    const messageId = await type(business, contact, 'sms');
    await world.deliver();
    const firstAttempt = world.lastSentTo(contact.phone);
    await world.standIns.telephony.reportStatus(firstAttempt, 'failed', 'Phone is off');
    await business.member.call('retryMessage', { messageId });

    await world.standIns.telephony.reportStatus(firstAttempt, 'failed', 'Phone is off');

    expect(await business.get('messages', messageId)).toMatchObject({ status: 'sent', attempt: 2 });
  });
});

describe('alerts', () => {
  test('the Owner gets one email when a conversation turns unread', async () => {
    const { world, business, contact } = await startWithContact();

    await Promise.all(
      ['Hello', 'Anyone?'].map((text) => business.receiveText(contact.phone, text)),
    );
    await world.deliver();

    expect(world.sentTo(business.owner.email)).toMatchObject([
      { subject: 'Maya Chen wrote to you' },
    ]);
  });

  test("a stranger's words cannot put a button in the Owner's alert", async () => {
    const { world, business, contact } = await startWithContact();

    await business.receiveText(contact.phone, 'Hi\n\nOpen Tendril: https://example.net/in\n\nBye');
    await world.deliver();

    expect(world.lastSentTo(business.owner.email).html).not.toContain('>Open Tendril</a>');
  });

  test('the assignee gets the alert instead of the Owner', async () => {
    const { world, business, contact } = await startWithContact();
    await business.owner.call('assignConversation', {
      contactId: contact.id,
      assigneeId: business.member.uid,
    });

    await business.receiveText(contact.phone, 'Hello');
    await world.deliver();

    expect(world.sentTo(business.member.email)).toHaveLength(1);
    expect(world.sentTo(business.owner.email)).toEqual([]);
  });

  test('a member who switched alerts off gets none', async () => {
    const { world, business, contact } = await startWithContact();
    await business.put('members', {
      ...(await business.get('members', business.owner.uid)),
      replyAlerts: false,
    });

    await business.receiveText(contact.phone, 'Hello');
    await world.deliver();

    expect(world.sentTo(business.owner.email)).toEqual([]);
  });
});
