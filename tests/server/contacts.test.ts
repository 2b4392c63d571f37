import { describe, expect, test } from 'vitest';

import { DAY, MINUTE } from '@/domain/core/time';

import { startWithContact, type } from '../support/messages';

const NEW_PHONE = '+14155550132';

function edit(business, contact, fields) {
  return business.member.call('saveContact', { ...contact, contactId: contact.id, ...fields });
}

describe('saving', () => {
  test('a phone is stored in E.164 however it was typed', async () => {
    const { business } = await startWithContact();

    expect((await business.addContact({ phone: '415.555.0132' })).phone).toBe(NEW_PHONE);
  });

  test('an email that another contact has is refused, naming them', async () => {
    const { business, contact } = await startWithContact();

    await expect(business.addContact({ email: contact.email.toUpperCase() })).rejects.toMatchObject(
      {
        message: 'Maya Chen already has this email',
        details: { field: 'email', relatedId: contact.id },
      },
    );
  });

  test('a contact with neither a phone nor an email is refused', async () => {
    const { business, contact } = await startWithContact();

    await expect(edit(business, contact, { phone: null, email: null })).rejects.toThrow(
      'Add phone or email',
    );
  });

  test('someone who writes on Messenger needs neither', async () => {
    const { business, contact } = await startWithContact();
    await business.put('contacts', { ...contact, messengerId: '4711' });

    await edit(business, contact, { phone: null, email: null });

    expect(await business.get('contacts', contact.id)).toMatchObject({ phone: null, email: null });
  });

  test('a new name shows in the Inbox too', async () => {
    const { business, contact } = await startWithContact();

    await edit(business, contact, { name: 'Maya Webb' });

    expect((await business.get('conversations', contact.id)).contactName).toBe('Maya Webb');
  });

  test('a phone that was edited away is free for another contact, with its opt-out', async () => {
    const { business, contact } = await startWithContact();
    await business.receiveText(contact.phone, 'STOP');

    await edit(business, contact, { phone: NEW_PHONE });

    expect((await business.addContact({ phone: contact.phone })).smsOptOut).toBe(true);
  });
});

describe('the member in charge', () => {
  test('is recorded, and named on the timeline', async () => {
    const { business, contact } = await startWithContact();
    const { uid, name } = business.member;

    await business.owner.call('setMemberInCharge', { contactId: contact.id, memberId: uid });

    expect((await business.get('contacts', contact.id)).ownerMemberId).toBe(uid);
    expect(await business.list('activities')).toMatchObject([
      { title: `${name} is now in charge` },
    ]);
  });

  test('must be on the team', async () => {
    const { business, contact } = await startWithContact();

    await expect(
      business.owner.call('setMemberInCharge', { contactId: contact.id, memberId: 'stranger' }),
    ).rejects.toThrow('not on the team');
  });
});

describe('consent and opt-outs', () => {
  test('a change of text consent is recorded with who made it', async () => {
    const { business, contact } = await startWithContact();

    await business.member.call('setTextConsent', { contactId: contact.id, consent: 'declined' });

    expect((await business.get('contacts', contact.id)).smsConsent).toBe('declined');
    expect(await business.list('activities')).toMatchObject([
      { title: 'Text consent: declined', detail: `Recorded by ${business.member.name}` },
    ]);
  });

  test('an opt-out that a member records blocks email until a member undoes it', async () => {
    const { business, contact } = await startWithContact();
    const choice = { contactId: contact.id, channel: 'email' } as const;

    await business.member.call('setOptOut', { ...choice, isOut: true });
    await expect(type(business, contact, 'email')).rejects.toThrow('Unsubscribed from email');

    await business.owner.call('setOptOut', { ...choice, isOut: false });
    await type(business, contact, 'email');
    expect(await business.list('messages')).toMatchObject([{ status: 'queued' }]);
  });
});

describe('deleting', () => {
  async function startWithDeletedContact() {
    const started = await startWithContact();
    await started.business.receiveText(started.contact.phone, 'STOP');
    await started.business.member.call('deleteContact', { contactId: started.contact.id });
    return started;
  }

  test('takes the conversation out of the Inbox until the contact is restored', async () => {
    const { business, contact } = await startWithDeletedContact();
    expect(await business.list('conversations', { inInbox: true })).toEqual([]);

    await business.member.call('restoreContact', { contactId: contact.id });

    expect(await business.list('conversations', { inInbox: true })).toHaveLength(1);
  });

  test('a deleted contact cannot be edited', async () => {
    const { business, contact } = await startWithDeletedContact();

    await expect(edit(business, contact, { name: 'Maya Webb' })).rejects.toThrow('was deleted');
  });

  test('nothing is purged before 30 days have passed', async () => {
    const { world, business } = await startWithDeletedContact();

    world.clock.advance(30 * DAY - MINUTE);
    await world.runHourlyJobs();

    expect(await business.list('contacts')).toHaveLength(1);
  });

  test('the purge leaves other contacts and their messages alone', async () => {
    const { world, business } = await startWithDeletedContact();
    await business.receiveText(NEW_PHONE, 'Hello');

    world.clock.advance(30 * DAY);
    await world.runHourlyJobs();

    expect(await business.list('contacts')).toMatchObject([{ phone: NEW_PHONE }]);
    expect(await business.list('messages')).toMatchObject([{ body: 'Hello' }]);
  });

  test('an opt-out survives the purge', async () => {
    const { world, business, contact } = await startWithDeletedContact();

    world.clock.advance(30 * DAY);
    await world.runHourlyJobs();

    expect((await business.addContact({ phone: contact.phone })).smsOptOut).toBe(true);
  });
});
