import { DAY, MINUTE } from '@/domain/core/time';

import { startBusinessOnDuty } from '../support/calls';

async function startWithVoicemail() {
  const { world, business, voice, leaveVoicemail } = await startBusinessOnDuty();
  const { facts } = await leaveVoicemail();
  const [{ id: callId, contactId }] = await business.list('calls');
  const { url } = await business.member.call('getRecordingLink', { callId });
  const { wav } = voice.recordings.get(facts.id);
  return { world, business, voice, callId, contactId, url, wav };
}

describe("a voicemail's recording", () => {
  it('reaches a member whole', async () => {
    const { world, url, wav } = await startWithVoicemail();

    const response = await world.fetch(url);

    expect(response.headers.get('content-type')).toBe('audio/wav');
    expect(wav.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  it('can be fetched in ranges, as a player asks for it', async () => {
    const { world, url, wav } = await startWithVoicemail();

    const response = await world.fetch(url, { headers: { range: 'bytes=8-11' } });

    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe(`bytes 8-11/${wav.length}`);
    expect(await response.text()).toBe('WAVE');
  });

  it("is not offered to another workspace's Owner", async () => {
    const { world, callId } = await startWithVoicemail();
    const { owner: outsider } = await world.createBusiness();

    await expect(outsider.call('getRecordingLink', { callId })).rejects.toThrow('no recording');
  });

  it('is refused to a link that was changed to name another member', async () => {
    const { world, business, url } = await startWithVoicemail();

    const response = await world.fetch(url.replace(business.member.uid, business.owner.uid));

    expect(response.status).toBe(403);
  });

  it('is refused to a link that is 15 minutes old', async () => {
    const { world, url } = await startWithVoicemail();

    world.clock.advance(15 * MINUTE);

    expect((await world.fetch(url)).status).toBe(403);
  });

  it('is refused at once to a member who was removed', async () => {
    const { world, business, url } = await startWithVoicemail();

    await business.owner.call('removeMember', { memberId: business.member.uid });

    expect((await world.fetch(url)).status).toBe(403);
  });

  it('is deleted at the gateway when its contact is purged', async () => {
    const { world, business, voice, contactId } = await startWithVoicemail();
    await business.owner.call('deleteContact', { contactId });

    world.clock.advance(31 * DAY);
    await world.runHourlyJobs();

    expect(voice.recordings.size).toBe(0);
  });
});
