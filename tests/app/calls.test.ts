import { screen, waitFor } from '@testing-library/react-native';

import {
  expectText,
  openApp,
  openSection,
  resizeTo,
  setAirplaneMode,
  TABLET,
  tap,
  typeInto,
} from './support/app';
import { createBusiness, newPhone } from './support/business';
import { playedSources } from './support/expoVideo';
import { postToSimulator, SIMULATOR_URL } from './support/simulator';

async function putOnDuty(business, { uid: memberId }) {
  const phone = newPhone();
  await business.owner.call('setForwardingPhone', { memberId, phone });
  await business.owner.call('setOnDuty', { memberId, onDuty: true });
  return phone;
}

/** The call from or to this number, once it has reached `stage` at the carrier. */
function carrierCall(number, stage) {
  return waitFor(async () => {
    const calls = await (await fetch(`${SIMULATOR_URL}/voice/calls`)).json();
    const theirs = calls.filter(({ facts }) => facts.from === number || facts.to === number);
    const call = theirs.find((each) => each.stage === stage);
    expect(call).toBeDefined();
    return call;
  });
}

async function callBusiness(business, from) {
  await postToSimulator('/voice/call', { from, to: business.workspace.centralNumber });
}

async function leaveVoicemail(from, words) {
  const { id } = (await carrierCall(from, 'atVoicemail')).facts;
  await postToSimulator('/voice/leaveVoicemail', { id, words });
  await postToSimulator('/voice/transcribe', { id });
}

/** Opens the dialer with a number entered. A null `line` is a refused microphone. */
async function openDialer(business, line) {
  const number = newPhone();
  await openApp(business.owner, { device: { softphone: { openLine: async () => line } } });
  await openSection('Calls');
  await tap('Dial a number');
  await typeInto('Number to call', number.slice(0, -1));
  await tap(number.slice(-1));
  return number;
}

function createLine() {
  return { offer: 'v=0', connect: jest.fn(), setMuted: jest.fn(), close: jest.fn() };
}

test('acceptance check 6, call forwarding: both phones ring, and after 25 seconds a voicemail is on the timeline', async () => {
  const business = await createBusiness();
  const team = [business.owner, await business.addMember()];
  const phones = await Promise.all(team.map((person) => putOnDuty(business, person)));
  const maya = await business.addContact();

  await callBusiness(business, maya.phone);
  const { facts, ring } = await carrierCall(maya.phone, 'ringingTeam');
  expect(ring.phones.map(({ number }) => number).sort()).toEqual(phones.sort());
  expect(ring.seconds).toBe(25);

  await postToSimulator('/voice/ringOut', { id: facts.id });
  await leaveVoicemail(maya.phone, 'Could you come on Friday?');
  await openApp(business.owner);
  await openSection('Contacts');
  await tap(/^Maya Chen/);

  await expectText('Voicemail');
  await expectText('Could you come on Friday?');
});

test('a voicemail is played from the Calls screen', async () => {
  const business = await createBusiness();
  const maya = await business.addContact();
  await callBusiness(business, maya.phone);
  await leaveVoicemail(maya.phone, 'Hello');
  await openApp(business.owner);
  await openSection('Calls');

  await tap('Voicemails');
  await tap('Maya Chen');
  await tap('Play voicemail');

  await screen.findByLabelText('Pause voicemail');
  const audio = await fetch(playedSources.at(-1));
  expect(audio.headers.get('content-type')).toBe('audio/wav');
});

test('playing a second voicemail stops the first', async () => {
  const business = await createBusiness();
  const maya = await business.addContact();
  await callBusiness(business, maya.phone);
  await leaveVoicemail(maya.phone, 'Hello');
  await openApp(business.owner);
  await tap(/^Maya Chen/);
  await tap('Play voicemail');
  await screen.findByLabelText('Pause voicemail');
  const first = playedSources.at(-1);

  await callBusiness(business, maya.phone);
  await leaveVoicemail(maya.phone, 'Me again');
  await tap('Play voicemail');

  await waitFor(() => expect(playedSources.at(-1)).not.toBe(first));
  expect(screen.getAllByLabelText('Pause voicemail')).toHaveLength(1);
});

test('a call in the app shows a timer once answered, and can be muted and hung up', async () => {
  const line = createLine();
  const number = await openDialer(await createBusiness(), line);

  await tap('Call');
  const { facts } = await carrierCall(number, 'ringingCustomer');
  await postToSimulator('/voice/answer', { id: facts.id });
  await screen.findByRole('timer');
  await tap('Mute');
  await tap('Hang up');

  await carrierCall(number, 'ended');
  expect(line.setMuted).toHaveBeenLastCalledWith(true);
  expect(line.close).toHaveBeenCalledTimes(1);
});

test('leaving a call for another section asks first, and then ends it', async () => {
  const line = createLine();
  const number = await openDialer(await createBusiness(), line);
  await tap('Call');
  resizeTo(TABLET);

  await openSection('Contacts');
  await expectText('Leave and end this call?');
  await tap('End call');

  await carrierCall(number, 'ended');
  expect(line.close).toHaveBeenCalledTimes(1);
});

test('hanging up before the microphone is granted calls nobody', async () => {
  const business = await createBusiness();
  const line = createLine();
  let grantMicrophone;
  await openDialer(business, new Promise((resolve) => (grantMicrophone = resolve)));
  await tap('Call');

  await tap('Hang up');
  grantMicrophone(line);

  await waitFor(() => expect(line.close).toHaveBeenCalledTimes(1));
  expect(await business.list('calls')).toEqual([]);
});

test('a refused microphone shows "Enable microphone to call", and the forwarding phone works instead', async () => {
  const business = await createBusiness();
  const ownPhone = await putOnDuty(business, business.owner);
  const number = await openDialer(business, null);

  await tap('Call');
  await expectText('Enable microphone to call');
  await tap('Call through my phone');

  await expectText(/^Answer your phone and press 1/);
  const { ring } = await carrierCall(number, 'ringingTeam');
  expect(ring.phones).toMatchObject([{ number: ownPhone }]);
});

test('calling is disabled offline', async () => {
  await openDialer(await createBusiness(), createLine());

  await setAirplaneMode(true);

  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
});
