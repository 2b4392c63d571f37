import { setStringAsync } from 'expo-clipboard';

import { newBlock } from '@/domain/pages/blocks';
import { pageOf, question } from '@/domain/pages/templates/parts';
import { newSequence, newStep } from '@/domain/sequences/content';

import { choose, expectText, openApp, openSection, tap, typeInto } from './support/app';
import { createBusiness, newEmail, SITE_URL } from './support/business';

const OFFER = pageOf('Spring offer', 'fresh', [
  newBlock('heading', { title: 'Spring is here' }),
  newBlock('form', { questions: [question('short', 'Plans')] }),
]);

function submit(url, fields) {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ name: 'Ann Lee', email: newEmail('ann'), ...fields }).toString(),
  });
}

async function businessWithOffer() {
  const business = await createBusiness({ hasNumber: false });
  const { id: pageId } = await business.owner.saveDraft('pages', OFFER);
  await business.owner.call('publishPage', { pageId });
  return { business, pageId, url: `${SITE_URL}/${business.workspace.slug}/spring-offer` };
}

async function openOffer(person) {
  const device = await openApp(person);
  await openSection('Pages');
  await tap(/^Spring offer/);
  return device;
}

test('acceptance check 3, page to contact: a sign-up becomes a contact from that page, enrolled at step 0', async () => {
  const business = await createBusiness({ hasNumber: false });
  const steps = ['first', 'second'].map((id) =>
    newStep({ id, channel: 'email', subject: id, body: id, delay: { amount: 1, unit: 'days' } }),
  );
  const sequence = await business.owner.saveDraft(
    'sequences',
    newSequence({ title: 'Nurture', steps }),
  );
  await business.owner.call('publishSequence', { sequenceId: sequence.id });
  await openApp(business.owner);

  await openSection('Pages');
  await tap('New page');
  await tap(/^Free consultation/);
  await tap(/Book your free call/);
  await expectText('Saved');
  await choose('Sequence to start', /^Nurture/);
  await expectText('Nurture');
  await tap('Publish');
  await tap('Leave it out');
  await tap('Publish now');
  await tap('Copy link');
  await submit(setStringAsync.mock.lastCall[0]);

  await tap('Close');
  await tap('Back');
  await tap('Back');
  await openSection('Contacts');
  await tap(/^Ann Lee/);
  await expectText('Free consultation');
  await expectText(/0 of 2 steps done/);
  expect(await business.list('enrollments')).toMatchObject([{ status: 'active', currentStep: 0 }]);
});

test("a template's blanks are asked for on the way to publishing", async () => {
  const business = await createBusiness({ hasNumber: false });
  await openApp(business.owner);
  await openSection('Pages');
  await tap('New page');
  await tap(/^Special offer/);

  await tap('Publish');
  await typeInto('Last day', 'May 31');
  await typeInto('Discount', '20%');
  await tap('Publish now');

  await expectText('Your page is live');
  const page = await fetch(`${SITE_URL}/${business.workspace.slug}/special-offer`);
  expect(await page.text()).toContain('Your first visit, 20% off');
});

test('an address that another page has is refused, naming that page', async () => {
  const { business } = await businessWithOffer();
  await openOffer(business.owner);
  await tap('Page actions');
  await tap('Duplicate');

  await tap('Page');
  await typeInto('Address', 'Spring Offer');
  await tap('Publish');

  await expectText('The page “Spring offer” already has this address');
});

test('a sign-up shows its answers and opens its contact', async () => {
  const { business, url } = await businessWithOffer();
  await submit(url, { 'question-plans': 'A bigger patio' });
  await openOffer(business.owner);

  await tap('Submissions');
  await tap(/Ann Lee/);
  await expectText('A bigger patio');
  await tap(/Open contact/);

  await expectText('Signed up on Spring offer');
});

test("a customer's new phone is accepted from their sign-up", async () => {
  const { business, url } = await businessWithOffer();
  const { id: contactId, email } = await business.addContact({ name: 'Ann Lee', phone: null });
  await business.owner.call('setContactStage', { contactId, stage: 'customer' });
  await submit(url, { email, phone: '415 555 0132' });
  await openOffer(business.owner);
  await tap('Submissions');
  await tap(/Ann Lee/);

  await tap('Add phone');

  await expectText('Added to the contact');
  expect(await business.get('contacts', contactId)).toMatchObject({ phone: '+14155550132' });
});

test('sign-ups are exported through the share sheet', async () => {
  const { business, url } = await businessWithOffer();
  await submit(url);
  const device = await openOffer(business.owner);
  const shared = new Promise((resolve) => device.shareFile.mockImplementation(resolve));

  await tap('Submissions');
  await tap('Export CSV');

  expect(await shared).toMatchObject({
    name: 'spring-offer-sign-ups.csv',
    content: expect.stringContaining('Ann Lee'),
  });
});

test('restoring an earlier version puts it back in the editor', async () => {
  const { business, pageId } = await businessWithOffer();
  const summer = { ...OFFER, blocks: [newBlock('heading', { title: 'Summer is here' })] };
  await business.owner.saveDraft('pages', summer, { id: pageId, revision: 1 });
  await business.owner.call('publishPage', { pageId });
  await openOffer(business.owner);

  await tap('Versions');
  await tap(/^Version 1/);
  await tap('Restore');
  await expectText('Restore version 1?');
  await tap('Restore');

  await expectText('Spring is here');
});

test("a teammate's page is read-only, and can be duplicated", async () => {
  const { business } = await businessWithOffer();
  const member = await business.addMember();
  await openOffer(member);
  await expectText(/^Only Olivia Owner can edit this/);

  await tap('Page actions');
  await tap('Duplicate');

  await expectText('Saved');
  expect(await business.list('pages', { ownerId: member.uid })).toMatchObject([
    { content: { title: 'Copy of Spring offer', slug: 'spring-offer-2' }, live: null },
  ]);
});
