import { atomically } from '@/functions/src/core/changes';
import { admitContact } from '@/functions/src/intake/admitContact';

import { startWithContact } from '../support/messages';

async function admit(business, arrival) {
  const tenant = await business.tenant();
  return atomically(tenant, (changes) =>
    admitContact(tenant, changes, { source: 'Test', ...arrival }),
  );
}

test('ten arrivals of one stranger at once make one contact', async () => {
  const { business } = await startWithContact();
  const arrival = { name: 'Ann Lee', email: 'ann@example.com', phone: '+14155550132' };

  const admissions = await Promise.all(Array.from({ length: 10 }, () => admit(business, arrival)));

  expect(admissions.filter(({ isNew }) => isNew)).toHaveLength(1);
  expect(await business.list('contacts', { name: 'Ann Lee' })).toHaveLength(1);
});

test("one contact's email with another's phone uses the first and marks both as possible duplicates", async () => {
  const { business, contact: byPhone } = await startWithContact();
  const byEmail = await business.addContact({ phone: null });

  const { contact } = await admit(business, { email: byEmail.email, phone: byPhone.phone });

  expect(contact).toMatchObject({
    id: byEmail.id,
    phone: null,
    possibleDuplicateIds: [byPhone.id],
  });
  expect((await business.get('contacts', byPhone.id)).possibleDuplicateIds).toEqual([byEmail.id]);
});

test('a phone that a lead adds leads to them from then on', async () => {
  const { business } = await startWithContact();
  const lead = await business.addContact({ phone: null });
  await admit(business, { email: lead.email, phone: '+14155550132' });

  const { contact } = await admit(business, { phone: '+14155550132' });

  expect(contact.id).toBe(lead.id);
});

test('a stranger who later gives their name is renamed in the Inbox too', async () => {
  const { business } = await startWithContact();
  await business.receiveText('+14155550132', 'Hello?');

  const { contact } = await admit(business, { phone: '+14155550132', name: 'Ann Lee' });

  expect(await business.get('conversations', contact.id)).toMatchObject({ contactName: 'Ann Lee' });
});

test('a deleted contact who writes in again is restored', async () => {
  const { business, contact } = await startWithContact();
  await business.owner.call('deleteContact', { contactId: contact.id });

  await business.receiveText(contact.phone, 'Me again');

  expect(await business.list('contacts')).toMatchObject([{ id: contact.id, deletedAt: null }]);
  expect(await business.get('conversations', contact.id)).toMatchObject({ inInbox: true });
});
