import type { Demo } from './core/demo';

export async function seedTeam(demo: Demo) {
  const forwardingPhones = [
    { memberId: demo.owner.uid, phone: '+19175550101' },
    { memberId: demo.member.uid, phone: '+19175550102' },
  ];
  for (const { memberId, phone } of forwardingPhones) {
    await demo.owner.call('setForwardingPhone', { memberId, phone });
    await demo.owner.call('setOnDuty', { memberId, onDuty: true });
  }

  await demo.goTo(demo.day(-2));
  await demo.owner.call('inviteMember', { email: 'casey.morgan@example.com', role: 'member' });
}
