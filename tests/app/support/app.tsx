import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getReactNativePersistence } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';
import { Dimensions, View } from 'react-native';

import { createApp } from '@/App';
import { connectToEmulators } from '@/dev/app/emulatedBackend';
import { standInSoftphone } from '@/dev/app/standInSoftphone';
import { googleIdTokenFor } from '@/dev/logins';

import { closeDatabase, HOST } from './business';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

const connectionListeners = new Set<(state) => void>();
let isConnected = true;
let running = null;

NetInfo.addEventListener.mockImplementation((listener) => {
  connectionListeners.add(listener);
  listener({ isConnected });
  // It outlives the unmount, so that `closeApp` can still reach the store.
  return () => {};
});

const tellListeners = (state) => connectionListeners.forEach((listener) => listener(state));

async function closeApp() {
  if (!running) return;
  const { backend, unmount } = running;
  running = null;
  // A real app's outbox stops with its process. This one stops when it sees no connection.
  tellListeners({ isConnected: false });
  connectionListeners.clear();
  unmount();
  await closeDatabase(backend.db);
}

afterEach(async () => {
  await closeApp();
  isConnected = true;
});

export function resizeTo(size) {
  const window = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window, screen: window }));
}

async function start(device, appName) {
  const backend = connectToEmulators(HOST, getReactNativePersistence(AsyncStorage), appName);
  if (!isConnected) await disableNetwork(backend.db);
  const App = createApp({ backend, device, storage: storageOf(appName) });
  running = { backend, device, appName, unmount: render(<App />).unmount };
}

/** A closed app may still finish a write, so each test's device has storage of its own. */
function storageOf(appName) {
  return {
    getItem: (key) => AsyncStorage.getItem(`${appName} ${key}`),
    setItem: (key, value) => AsyncStorage.setItem(`${appName} ${key}`, value),
  };
}

/** All that the app has stored on the device under one of its keys, such as `outbox`. */
export function readStored(key) {
  return storageOf(running.appName).getItem(`tendril.${key}`);
}

/** Starts the whole app on a fresh device whose Google account is `person`'s. */
export async function launchApp(person, { size = PHONE, device: parts = {} } = {}) {
  const device = {
    googleAccount: { requestIdToken: async () => googleIdTokenFor(person), forget: async () => {} },
    softphone: standInSoftphone,
    HtmlView: (props) => <View testID="html-view" {...props} />,
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    shareFile: jest.fn(async () => {}),
    ...parts,
  };
  resizeTo(size);
  await start(device, randomUUID());
  return device;
}

/** Launches the app and signs in, which ends on the Inbox. */
export async function openApp(person, options = {}) {
  const device = await launchApp(person, options);
  await tap('Sign in with Google');
  await screen.findByLabelText(/^Inbox/);
  return device;
}

/** Wait with `readStored` first for whatever must survive. */
export async function restartApp() {
  const { device, appName } = running;
  await closeApp();
  await start(device, appName);
}

export async function setAirplaneMode(isOn) {
  isConnected = !isOn;
  if (isOn) await disableNetwork(running.backend.db);
  await act(async () => tellListeners({ isConnected }));
}

/** Taps the enabled control with this label or text. Of several, it takes the topmost. */
export async function tap(name) {
  const controls = await screen.findAllByRole(/button|tab$|checkbox|link/, {
    name,
    disabled: false,
  });
  await act(async () => void fireEvent.press(controls.at(-1)));
}

export async function typeInto(label, text) {
  const fields = await screen.findAllByLabelText(label);
  await act(async () => void fireEvent.changeText(fields.at(-1), text));
}

/** Returns before the server can answer, so a test can see what is shown meanwhile. */
export async function flip(label) {
  const toggle = await screen.findByLabelText(label);
  fireEvent(toggle, 'valueChange', !toggle.props.value);
}

/** Opens the picker of the field with this label and takes one of its options. */
export async function choose(label, option) {
  await tap(new RegExp(`^${label}: `));
  await tap(option);
}

/** `label` is that of one half of a date field, such as "Start date" or "Start time". */
export async function pickDate(label, instant) {
  await tap(new RegExp(`^${label}: `));
  await act(async () => void screen.getByTestId('date-picker').props.onPick(instant));
}

export async function openSection(label) {
  const name = new RegExp(`^${label}(,|$)`);
  const tab = screen.queryAllByRole('tab', { name }).at(0);
  if (tab) return act(async () => void fireEvent.press(tab));
  await tap('Menu');
  await tap(label);
}

export async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

export function expectNoText(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
