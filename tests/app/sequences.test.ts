import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { newSequence, newStep } from '@/domain/sequences/content';

import {
  choose,
  expectNoText,
  expectText,
  openApp,
  openSection,
  TABLET,
  tap,
  typeInto,
} from './support/app';
import { createBusiness } from './support/business';
import { sentTo, textBusiness } from './support/simulator';

const DAY_LATER = { amount: 1, unit: 'days' } as const;

async function createNurture() {
  const business = await createBusiness();
  const steps = ['First', 'Second'].map((id) =>
    newStep({
      id,
      channel: 'email',
      delay: DAY_LATER,
      subject: `${id} tip`,
      body: 'Hi {{first_name|there}}',
    }),
  );
  await business.owner.saveDraft('sequences', newSequence({ title: 'Nurture', steps }), {
    id: 'nurture',
  });
  await business.owner.call('publishSequence', { sequenceId: 'nurture' });
  return { business, contact: await business.addContact({ tags: ['vip'] }) };
}

async function openNurture(person, options = {}) {
  await openApp(person, options);
  await openSection('Sequences');
  await tap(/^Nurture/);
}

async function replyToNurture() {
  const { business, contact } = await createNurture();
  await business.owner.call('enrollContact', {
    requestId: 'one',
    sequenceId: 'nurture',
    contactId: contact.id,
  });
  await openApp(business.owner);
  await textBusiness(business, contact.phone, 'Yes, please call me');
  return business;
}

test('acceptance check 4, reply stops a sequence: the enrollment is stopped and the text is in the Inbox', async () => {
  const business = await replyToNurture();

  await expectText('Yes, please call me');
  await openSection('Sequences');

  await expectText('1 stopped');
  expect(await business.list('enrollments')).toMatchObject([
    { status: 'stopped', stopReason: 'replied' },
  ]);
});

test('the conversation says that a reply stopped the sequence, and resumes it on a tap', async () => {
  const business = await replyToNurture();
  await tap(/^Maya Chen/);
  await expectText('Their reply stopped the sequence “Nurture”.');

  await tap('Resume');

  await expectNoText('Their reply stopped the sequence “Nurture”.');
  expect(await business.list('enrollments')).toMatchObject([{ status: 'active' }]);
});

test('a sequence written and activated by touch answers a new tag at once', async () => {
  const business = await createBusiness({ hasNumber: false });
  await openApp(business.owner);
  await openSection('Sequences');
  await tap('New sequence');

  await typeInto('Sequence name', 'For VIPs');
  await tap('Add a trigger');
  await tap('Gets a tag');
  await typeInto('Search', 'VIP');
  await tap('Use “vip”');
  await typeInto('Subject', 'Hello, !');
  const nativeEvent = { selection: { start: 7, end: 7 } };
  await act(async () =>
    fireEvent(screen.getByLabelText('Subject'), 'selectionChange', { nativeEvent }),
  );
  await tap('Insert First name into Subject');
  await typeInto('Message', 'Welcome aboard');
  await tap('Activate');
  await expectText('Live · 1 step');

  const { email } = await business.addContact({ tags: ['vip'] });
  await waitFor(async () =>
    expect(await sentTo(email)).toMatchObject([{ subject: 'Hello, Maya!' }]),
  );
});

test('activating says all that is missing', async () => {
  const business = await createBusiness({ hasNumber: false });
  await openApp(business.owner);
  await openSection('Sequences');
  await tap('New sequence');
  await tap('Add step: SMS');
  await typeInto('Message', 'Hi {{nickname}}');

  await tap('Activate');

  await expectText('Step 1 needs a subject');
  await expectText('Step 2 has an unknown field: {{nickname}}');
  await expectText('Choose a business number in Settings › Channels');
});

test('a moved step keeps its id, and runs in its new place once published', async () => {
  const { business } = await createNurture();
  await openNurture(business.owner);
  await tap('Edit');

  await tap(/Second tip/);
  await tap('Move step up');
  await tap('Publish');

  await expectText('Changes published');
  expect((await business.get('liveSequences', 'nurture')).steps).toMatchObject([
    { id: 'Second' },
    { id: 'First' },
  ]);
});

test('a teammate sees the steps read-only, previewed as a contact gets them', async () => {
  const { business } = await createNurture();
  await openNurture(await business.addMember(), { size: TABLET });

  await tap('View steps');

  await expectText(/Only Olivia Owner can edit this/);
  await waitFor(() => expect(screen.getByTestId('html-view').props.html).toContain('Hi Maya'));
});

test('enrolling by tag shows the count first', async () => {
  const { business } = await createNurture();
  await business.addContact({ name: 'Omar Haddad', tags: ['vip'] });
  await business.addContact({ name: 'Tom Becker' });
  await openNurture(business.owner);
  await tap('Enroll');
  await tap('By tag');
  await choose('Tag', 'vip');

  await tap('Enroll 2 contacts');

  await tap('Enrollments');
  await expectText('Active 2');
  await expectText('Next: Email');
});
