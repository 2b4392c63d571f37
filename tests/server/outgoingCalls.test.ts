import { MediaStreamTrack, RtpHeader, RtpPacket } from 'werift';

import { createLoopbackPeer } from '@/dev/standIns/voice/echo';
import { SECOND } from '@/domain/core/time';
import { callsMadeToday, DAILY_OUTGOING_CALLS } from '@/functions/src/calls/dailyLimit';

import { startWorld } from '../support/world';
import { CUSTOMER, MEMBERS_PHONE, startBusinessOnDuty } from '../support/calls';

const CALL = { callId: 'call-1', to: CUSTOMER };
const SILENT_CALL = { ...CALL, offer: 'v=0' };

/** A real WebRTC peer in the place of the app's softphone. */
async function createHandset() {
  const { peer, sender } = await createLoopbackPeer({ isGateway: false });
  onTestFinished(() => peer.close());
  const microphone = new MediaStreamTrack({ kind: 'audio' });
  const heard: string[] = [];
  let sequenceNumber = 0;
  await sender.replaceTrack(microphone);
  peer.onTrack.subscribe((track) => {
    track.onReceiveRtp.subscribe(({ payload }) => void heard.push(payload.toString()));
  });
  await peer.setLocalDescription(await peer.createOffer());
  return {
    offer: peer.localDescription.sdp,
    heard,
    connect: (sdp: string) => peer.setRemoteDescription({ type: 'answer', sdp }),
    say(sound: string) {
      const header = new RtpHeader({ sequenceNumber: (sequenceNumber += 1) });
      microphone.writeRtp(new RtpPacket(header, Buffer.from(sound)));
    },
  };
}

describe('a call from the app', () => {
  it('carries audio both ways once its offer and answer have passed through the server', async () => {
    const { business } = await startBusinessOnDuty();
    const handset = await createHandset();

    const { answer } = await business.member.call('callFromApp', { ...CALL, offer: handset.offer });
    await handset.connect(answer);

    await vi.waitFor(() => {
      handset.say('hello');
      expect(handset.heard).toContain('hello');
    }, 20 * SECOND);
  });

  it("is logged in the contact's thread with who made it and how long it took", async () => {
    const { world, business, voice } = await startBusinessOnDuty();
    const maya = await business.addContact({ phone: CUSTOMER });

    await business.member.call('callFromApp', { ...SILENT_CALL, to: '(415) 555-0132' });
    await voice.answerAsCustomer(voice.calls[0]);
    world.clock.advance(40 * SECOND);
    await business.member.call('hangUpCall', CALL);

    expect(await business.get('calls', CALL.callId)).toMatchObject({
      status: 'answered',
      placedByMemberId: business.member.uid,
      durationSeconds: 40,
    });
    expect(await business.list('messages')).toMatchObject([
      { contactId: maya.id, call: { id: CALL.callId, status: 'answered' }, body: 'Outgoing call' },
    ]);
  });

  it("keeps a teammate's forwarding phone out of the log and the contacts", async () => {
    const { business, voice } = await startBusinessOnDuty();

    await business.owner.call('callFromApp', { ...SILENT_CALL, to: MEMBERS_PHONE });

    expect(voice.calls).toMatchObject([{ facts: { to: MEMBERS_PHONE } }]);
    expect(await business.list('calls')).toMatchObject([{ to: null, contactName: null }]);
    expect(await business.list('contacts')).toEqual([]);
  });

  it('rings once when it is asked for twice at once', async () => {
    const { business, voice } = await startBusinessOnDuty();
    const place = () => business.member.call('callFromApp', SILENT_CALL);

    await Promise.all([place(), place()]);

    expect(voice.calls).toHaveLength(1);
  });

  it('cannot be hung up by a teammate', async () => {
    const { business } = await startBusinessOnDuty();
    await business.member.call('callFromApp', SILENT_CALL);

    await expect(business.owner.call('hangUpCall', CALL)).rejects.toThrow('This is not your call');
  });

  it("is logged as failed, and stops ringing, when the gateway's answer is lost", async () => {
    const { world, business, voice } = await startBusinessOnDuty();
    world.standIns.faults.set('telephony', 'dropping', { times: 1 });

    const placing = business.member.call('callFromApp', SILENT_CALL);

    await expect(placing).rejects.toThrow("The phone service can't be reached");
    expect(voice.calls).toMatchObject([{ stage: 'ended' }]);
    expect(await business.list('messages')).toMatchObject([{ body: 'Call failed' }]);
  });
});

describe('a call through the forwarding phone', () => {
  it("rings the member's phone first, and shows both ends only the business number", async () => {
    const { business, voice } = await startBusinessOnDuty();

    await business.member.call('callThroughPhone', CALL);

    expect(voice.calls).toMatchObject([
      {
        stage: 'ringingTeam',
        ring: { phones: [{ number: MEMBERS_PHONE }], callerId: business.number },
        facts: { from: business.number, to: CUSTOMER },
      },
    ]);
    expect(JSON.stringify(await business.list('calls'))).not.toContain(MEMBERS_PHONE);
  });

  it('is refused to a member who has none', async () => {
    const business = await (await startWorld()).createBusiness();

    const placing = business.member.call('callThroughPhone', CALL);

    await expect(placing).rejects.toThrow('You have no forwarding phone yet');
  });
});

describe('an outgoing call is refused', () => {
  it('to a country that the workspace may not call', async () => {
    const { business, voice } = await startBusinessOnDuty();

    const placing = business.member.call('callThroughPhone', { ...CALL, to: '+1 876 555 0132' });

    await expect(placing).rejects.toThrow('Texts and calls to Jamaica are not enabled');
    expect(voice.calls).toEqual([]);
  });

  it("past the day's limit", async () => {
    const { business } = await startBusinessOnDuty();
    await callsMadeToday(await business.tenant()).set({ count: DAILY_OUTGOING_CALLS - 1 });
    await business.member.call('callThroughPhone', CALL);

    const oneMore = business.member.call('callThroughPhone', { ...CALL, callId: 'call-2' });

    await expect(oneMore).rejects.toThrow("today's limit of 500 calls");
  });

  it('when no phone service is connected', async () => {
    const business = await (await startWorld({ providers: { voice: null } })).createBusiness();

    const placing = business.member.call('callFromApp', SILENT_CALL);

    await expect(placing).rejects.toThrow('The phone service is not connected');
  });
});
