import { startWorld } from './world';

export const OWNERS_PHONE = '+19175550101';
export const MEMBERS_PHONE = '+19175550102';
export const CUSTOMER = '+14155550132';

/** A business whose Owner and member are both on duty. */
export async function startBusinessOnDuty() {
  const world = await startWorld();
  const business = await world.createBusiness();
  const { owner, member } = business;
  const { voice } = world.standIns;

  async function putOnDuty(memberId: string, phone: string) {
    await owner.call('setForwardingPhone', { memberId, phone });
    await owner.call('setOnDuty', { memberId, onDuty: true });
  }
  await Promise.all([putOnDuty(owner.uid, OWNERS_PHONE), putOnDuty(member.uid, MEMBERS_PHONE)]);

  const callIn = (from: string | null = CUSTOMER) => voice.callBusiness(from, business.number);

  async function leaveVoicemail(words = 'Please call me back about the patio') {
    const call = await callIn();
    await voice.ringOut(call);
    await voice.leaveVoicemail(call, words);
    return call;
  }

  return { world, business, voice, callIn, leaveVoicemail };
}
