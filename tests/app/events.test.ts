import { act, screen, waitFor } from '@testing-library/react-native';

import { DAY, HOUR } from '@/domain/core/time';
import { ticketCodeOf } from '@/domain/events/attendance';
import { newEventContent } from '@/domain/events/content';
import { eventPageContent } from '@/domain/pages/templates';

import {
  expectText,
  flip,
  openApp,
  openSection,
  pickDate,
  readStored,
  restartApp,
  setAirplaneMode,
  tap,
  typeInto,
} from './support/app';
import { createBusiness, newEmail, SITE_URL } from './support/business';

let mockCameraPermission;

jest.mock('expo-camera', () => ({
  CameraView: jest.requireActual('react-native').View,
  useCameraPermissions: () => [mockCameraPermission, jest.fn(), jest.fn()],
}));

beforeEach(() => {
  mockCameraPermission = { granted: true, canAskAgain: true };
});

function signUp({ workspace }, name) {
  return fetch(`${SITE_URL}/${workspace.slug}/open-day`, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: `name=${name}&email=${newEmail()}`,
  });
}

/** Opens "Open day" in the Owner's app, with Ann and Ben on its guest list. */
async function openEvent(details = {}) {
  const business = await createBusiness({ hasNumber: false });
  const { owner, workspace } = business;
  const usual = { title: 'Open day', format: 'inPerson', venue: 'Town hall' };
  const content = { ...newEventContent(workspace.timezone, Date.now()), ...usual, ...details };
  const { id: eventId } = await owner.saveDraft('events', content);
  await owner.saveDraft('pages', eventPageContent('Open day', 'open-day'), { id: eventId });
  await owner.call('publishEvent', { eventId });
  await signUp(business, 'Ann');
  await signUp(business, 'Ben');

  await openApp(owner);
  await openSection('Events');
  await tap(/Open day/);
  const guest = async (contactName) => (await business.list('registrations', { contactName }))[0];
  return { ...content, business, guest };
}

async function openScanner() {
  await tap('Check in');
  await tap('Scan tickets');
}

async function showToCamera(ticket) {
  const camera = await screen.findByLabelText('Camera');
  await act(async () => camera.props.onBarcodeScanned({ data: ticketCodeOf(ticket) }));
}

test('acceptance check 8, event capacity: an event made with capacity 1 tells the second person "Event full"', async () => {
  const business = await createBusiness({ hasNumber: false });
  await openApp(business.owner);
  await openSection('Events');
  await tap('New event');
  await typeInto('Title', 'Open day');
  await typeInto('Join link', 'meet.example.com/room');
  await typeInto('Capacity', '1');
  await tap('Create event');
  await tap('Publish event');
  await expectText('Open');

  await signUp(business, 'Ann');
  const second = await signUp(business, 'Ben');

  expect(await second.text()).toContain('Event full');
  await expectText('1 of 1');
});

test('a capacity below the seats taken is refused under its field', async () => {
  await openEvent();

  await tap('Edit event');
  await typeInto('Capacity', '1');
  await tap('Publish changes');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    "The capacity can't go below the 2 seats taken",
  );
});

test('a new date asks first, and then the guests are told', async () => {
  const { business, startAt } = await openEvent();

  await tap('Edit event');
  await pickDate('Start date', startAt + DAY);
  await tap('Publish changes');
  await expectText('Tell 2 guests of the new time?');
  await tap('Publish and tell');

  await expectText('Your changes are published');
  expect(await business.list('messages', { subject: 'New time: Open day' })).toHaveLength(2);
});

test('cancelling a guest gives their seat to the one who waits', async () => {
  const { guest } = await openEvent({ capacity: 1, hasWaitlist: true });

  await tap('Guests');
  await tap(/Ann/);
  await tap('Cancel registration');
  await tap('Cancel it');
  await expectText('Cancelled');
  await tap('Close');

  await expectText('Waiting 0');
  expect(await guest('Ben')).toMatchObject({ status: 'going' });
});

test('a message written to those who are going reaches each by name', async () => {
  const { business } = await openEvent();

  await tap('Message');
  await typeInto('Subject', 'Parking');
  await typeInto('Message', 'Use the back lot, {{first_name}}');
  await tap('Send to 2 guests');
  await tap('Send');

  await expectText('Your message is on its way');
  const messages = await business.list('messages', { subject: 'Parking' });
  expect(messages.map(({ body }) => body).sort()).toEqual([
    'Use the back lot, Ann',
    'Use the back lot, Ben',
  ]);
});

test('the scanner tells a good ticket from a used one, a cancelled one and one for another event', async () => {
  const { business, guest } = await openEvent();
  const [ann, ben] = [await guest('Ann'), await guest('Ben')];
  await business.owner.call('cancelGuest', { registrationId: ben.id });
  await openScanner();

  await showToCamera(ann);
  await expectText('Checked in');
  await showToCamera(ben);
  await expectText('Cancelled');
  await showToCamera(ann);
  await expectText('Already checked in');
  await showToCamera({ ...ann, eventId: 'another' });
  await expectText('Another event');
});

test('a refused camera is explained, with the way to Settings', async () => {
  mockCameraPermission = { granted: false, canAskAgain: false };
  await openEvent();

  await openScanner();

  await expectText('Enable the camera to scan tickets');
  await expectText('Open Settings');
});

test('with the list kept on the device, a cancelled ticket is caught offline too', async () => {
  const { business, guest } = await openEvent();
  const ben = await guest('Ben');
  await business.owner.call('cancelGuest', { registrationId: ben.id });
  await tap('Check in');
  await flip('Keep the list on this device');
  await expectText('2 names are saved.');
  await setAirplaneMode(true);

  await tap('Scan tickets');
  await showToCamera(ben);

  await expectText('This ticket is no longer valid.');
});

test('a check-in made offline survives a restart and is sent on reconnecting', async () => {
  const { guest } = await openEvent();
  await tap('Check in');
  await expectText('Ann');
  await setAirplaneMode(true);

  await tap('Ann');
  await expectText(/1 to send/);
  await waitFor(async () => expect(await readStored('outbox')).toContain('setAttendance'));
  await restartApp();
  await setAirplaneMode(false);

  await waitFor(async () => expect(await guest('Ann')).toMatchObject({ status: 'attended' }));
});

test('finishing attendance turns whoever was not checked in into a no-show', async () => {
  const { guest } = await openEvent({ startAt: Date.now() - HOUR, endAt: Date.now() + HOUR });
  await tap('Check in');
  await tap('Ann');
  await expectText('1 of 2 checked in');

  await tap('Finish attendance');
  await tap('Finish');

  await expectText('No-show');
  expect([(await guest('Ann')).status, (await guest('Ben')).status]).toEqual([
    'attended',
    'noShow',
  ]);
});

test('an event that has ended asks who came, on its own screen and in the list', async () => {
  const { business, guest } = await openEvent();
  const ended = { startAt: Date.now() - 2 * HOUR, endAt: Date.now() - HOUR, isPast: true };

  await business.put('liveEvents', (await guest('Ann')).eventId, ended);

  await expectText('2 guests are not checked in');
  await tap('Back');
  await expectText('Open day has ended. Who came?');
});
