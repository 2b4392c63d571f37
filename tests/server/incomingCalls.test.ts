import { MINUTE, SECOND } from '@/domain/core/time';

import { CUSTOMER, MEMBERS_PHONE, OWNERS_PHONE, startBusinessOnDuty } from '../support/calls';
import { email, startEnrolled } from '../support/sequences';

const phonesRungBy = (call) => call.ring.phones.map(({ number }) => number).sort();

describe('a call to the business number', () => {
  it('rings every phone on duty for 25 seconds, showing the business number', async () => {
    const { business, callIn } = await startBusinessOnDuty();

    const call = await callIn();

    expect(phonesRungBy(call)).toEqual([OWNERS_PHONE, MEMBERS_PHONE]);
    expect(call.ring).toMatchObject({ seconds: 25, callerId: business.number, acceptKey: '1' });
  });

  it('goes straight to voicemail when nobody is on duty', async () => {
    const { business, callIn } = await startBusinessOnDuty();
    for (const { uid } of [business.owner, business.member]) {
      await business.owner.call('setOnDuty', { memberId: uid, onDuty: false });
    }

    expect((await callIn()).stage).toBe('atVoicemail');
  });

  it('is answered by who presses the key, not by the phone that picks up first', async () => {
    const { world, business, voice, callIn } = await startBusinessOnDuty();
    const call = await callIn();

    voice.pickUp(call, OWNERS_PHONE);
    await voice.pressKey(call, MEMBERS_PHONE);
    world.clock.advance(95 * SECOND);
    await voice.hangUp(call);

    expect(await business.list('calls')).toMatchObject([
      { status: 'answered', answeredByMemberId: business.member.uid, durationSeconds: 95 },
    ]);
    expect(await business.list('conversations')).toMatchObject([
      { snippet: 'Incoming call', isUnread: false },
    ]);
  });

  it('makes a contact of an unknown caller, who is unread in the Inbox if missed', async () => {
    const { business, voice, callIn } = await startBusinessOnDuty();

    await voice.hangUp(await callIn());

    expect(await business.list('contacts')).toMatchObject([
      { phone: CUSTOMER, source: 'Phone call' },
    ]);
    expect(await business.list('conversations')).toMatchObject([
      { inInbox: true, channel: 'call', snippet: 'Missed call', unreadCount: 1 },
    ]);
  });

  it("counts as a reply, and so stops the caller's sequence", async () => {
    const { world, business, contact, enrollment } = await startEnrolled([email('Offer', 24)]);

    await world.standIns.voice.callBusiness(contact.phone, business.number);

    expect(await enrollment()).toMatchObject({ status: 'stopped' });
  });

  it('is logged without a contact when the number is withheld', async () => {
    const { business, voice, callIn } = await startBusinessOnDuty();

    await voice.hangUp(await callIn(null));
    await voice.hangUp(await callIn('anonymous'));

    const withheld = { from: null, contactId: null, status: 'missed' };
    expect(await business.list('calls')).toMatchObject([withheld, withheld]);
  });
});

describe('a transcript', () => {
  it("rewords its voicemail's one entry in the Inbox", async () => {
    const { business, voice, leaveVoicemail } = await startBusinessOnDuty();

    await voice.transcribe(await leaveVoicemail('Is Friday free?'));

    expect(await business.list('conversations')).toMatchObject([
      { snippet: 'Voicemail: Is Friday free?', unreadCount: 1 },
    ]);
  });

  it('does not hide a text that came after the call', async () => {
    const { world, business, voice, leaveVoicemail } = await startBusinessOnDuty();
    const call = await leaveVoicemail();
    world.clock.advance(MINUTE);
    await business.receiveText(CUSTOMER, 'Just left you a message');

    await voice.transcribe(call);

    expect(await business.list('conversations')).toMatchObject([
      { snippet: 'Just left you a message' },
    ]);
  });

  it('does not bring a deleted contact back into the Inbox', async () => {
    const { business, voice, leaveVoicemail } = await startBusinessOnDuty();
    const call = await leaveVoicemail();
    const [{ id: contactId }] = await business.list('contacts');
    await business.owner.call('deleteContact', { contactId });

    await voice.transcribe(call);

    expect(await business.get('conversations', contactId)).toMatchObject({ inInbox: false });
  });
});

describe('a forwarding phone', () => {
  it('stays private, and is not rung, when its member calls the business', async () => {
    const { business, callIn } = await startBusinessOnDuty();

    const call = await callIn(MEMBERS_PHONE);

    expect(phonesRungBy(call)).toEqual([OWNERS_PHONE]);
    expect(await business.list('calls')).toMatchObject([
      { from: null, contactId: null, placedByMemberId: business.member.uid },
    ]);
  });

  it('is not stored even if the gateway gives it as who answered', async () => {
    const { business, voice, callIn } = await startBusinessOnDuty();
    const digits = MEMBERS_PHONE.slice(1);

    await voice.report(await callIn(), { answeredAt: voice.now(), answeredBy: digits });

    expect(JSON.stringify(await business.list('calls'))).not.toContain(digits);
  });
});

describe("the gateway's events", () => {
  it('make one contact, call and alert when they all come twice and at once', async () => {
    const { world, business, voice } = await startBusinessOnDuty();
    const post = (type, data) =>
      world.fetch('/hooks/calls', world.standIns.telephony.signEvent(type, data));
    const started = { id: 'call-1', from: CUSTOMER, to: business.number, startedAt: voice.now() };
    const ended = { ...started, endedAt: voice.now(), recording: { id: 'audio-1', seconds: 9 } };
    const postAll = () => [
      post('call.updated', { ...ended, transcript: 'Hello' }),
      post('call.updated', ended),
      post('call.incoming', started),
    ];

    await Promise.all([...postAll(), ...postAll()]);
    await world.deliver();

    expect(await business.list('calls')).toMatchObject([{ status: 'voicemail' }]);
    expect(await business.list('conversations')).toMatchObject([
      { snippet: 'Voicemail: Hello', unreadCount: 1 },
    ]);
    expect(world.sentTo(business.owner.email)).toHaveLength(1);
  });

  it('turn a missed call unread again when its voicemail comes late', async () => {
    const { business, voice, callIn } = await startBusinessOnDuty();
    const call = await callIn();
    await voice.hangUp(call);
    const [{ id: contactId }] = await business.list('contacts');
    await business.owner.call('markConversationRead', { contactId });

    await voice.report(call, { recording: { id: 'audio-1', seconds: 9 } });

    expect(await business.list('conversations')).toMatchObject([
      { snippet: 'Voicemail', isUnread: true },
    ]);
  });

  it('get no forwarding phone in answer unless they are signed', async () => {
    const { world, business, voice } = await startBusinessOnDuty();
    const call = { id: 'call-1', from: CUSTOMER, to: business.number, startedAt: voice.now() };
    const event = world.standIns.telephony.signEvent('call.incoming', call);

    const response = await world.fetch('/hooks/calls', { ...event, headers: {} });

    expect(response.status).toBe(401);
    expect(await response.text()).not.toContain(OWNERS_PHONE);
  });

  it('may never come, and the call then counts as missed after five minutes', async () => {
    const { world, business, callIn } = await startBusinessOnDuty();
    await callIn();

    world.clock.advance(5 * MINUTE);
    await world.runMinuteJobs();

    expect(await business.list('conversations')).toMatchObject([{ snippet: 'Missed call' }]);
  });
});
