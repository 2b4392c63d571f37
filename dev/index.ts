import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { createApp } from '@/App';
import { DatePicker } from '@/device/DatePicker';
import { HtmlView } from '@/device/HtmlView';
import { shareFile } from '@/device/shareFile';

import { LOOPBACK } from './addresses';
import { BrowserDatePicker } from './app/BrowserDatePicker';
import { BrowserHtmlView } from './app/BrowserHtmlView';
import { downloadFile } from './app/downloadFile';
import { connectToEmulators } from './app/emulatedBackend';
import { standInSoftphone } from './app/standInSoftphone';
import { testGoogleAccount, withChooser } from './app/testLogins';

// The Android emulator's name for the computer that it runs on.
const ANDROID_LOOPBACK = '10.0.2.2';

const isBrowser = Platform.OS === 'web';
const computer = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK;
const host = Platform.OS === 'android' && computer === LOOPBACK ? ANDROID_LOOPBACK : computer;

const persistence = isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
const platformParts = isBrowser
  ? { HtmlView: BrowserHtmlView, DatePicker: BrowserDatePicker, shareFile: downloadFile }
  : { HtmlView, DatePicker, shareFile };

const App = createApp({
  backend: connectToEmulators(host, persistence),
  device: { ...platformParts, googleAccount: testGoogleAccount, softphone: standInSoftphone },
  storage: AsyncStorage,
});

registerRootComponent(withChooser(App));
