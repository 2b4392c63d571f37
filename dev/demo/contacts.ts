import { contactIdOf, type Demo } from './core/demo';
import { PEOPLE } from './core/people';

const FIRST_DAY = -44;

/** One a day, all more than a month ago, so that any later seed can use any of them. */
export async function seedContacts(demo: Demo) {
  for (const [index, [name, { stage, ...fields }]] of Object.entries(PEOPLE).entries()) {
    const contactId = contactIdOf(name);
    demo.clock.set(demo.day(FIRST_DAY + index));
    await demo.owner.call('saveContact', { contactId, name, ...fields });
    demo.clock.set(demo.day(FIRST_DAY + index, '16:30'));
    await demo.owner.call('setContactStage', { contactId, stage });
  }
}
