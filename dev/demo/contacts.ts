import { atomically } from '@/functions/src/core/changes';
import { admitContact } from '@/functions/src/intake/admitContact';

import { contactIdOf, type Demo } from './core/demo';
import { PEOPLE } from './core/people';

const FIRST_DAY = -44;

/** Noah is also known by a work email, which later arrives together with his own phone. */
async function addPossibleDuplicate(demo: Demo) {
  const atWork = { name: 'N. Fischer', email: 'noah@fischer-law.example.com', source: 'Home show' };
  await demo.addContact({ ...atWork, phone: null });
  const tenant = await demo.tenant();
  const arrival = { ...atWork, phone: PEOPLE['Noah Fischer'].phone };
  await atomically(tenant, (changes) => admitContact(tenant, changes, arrival));
}

/** One a day, all more than a month ago, so that any later seed can use any of them. */
export async function seedContacts(demo: Demo) {
  for (const [index, [name, { stage, ...fields }]] of Object.entries(PEOPLE).entries()) {
    const contactId = contactIdOf(name);
    const member = index % 2 === 0 ? demo.owner : demo.member;
    demo.clock.set(demo.day(FIRST_DAY + index));
    await member.call('saveContact', { contactId, name, ...fields });
    if (stage === 'lead') continue;
    await member.call('setMemberInCharge', { contactId, memberId: member.uid });
    demo.clock.set(demo.day(FIRST_DAY + index, '16:30'));
    await member.call('setContactStage', { contactId, stage });
  }
  await addPossibleDuplicate(demo);
}
