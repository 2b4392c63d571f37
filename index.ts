import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { getReactNativePersistence } from 'firebase/auth';

import { createApp } from '@/App';
import { createMissingSettingsScreen } from '@/app/welcome/MissingSettingsScreen';
import { DatePicker } from '@/device/DatePicker';
import { createGoogleAccount } from '@/device/googleAccount';
import { HtmlView } from '@/device/HtmlView';
import { shareFile } from '@/device/shareFile';
import { softphone } from '@/device/softphone';
import { connectBackend } from '@/services/backend';

// Expo writes these into the bundle, and only where each is spelled out in full.
const settings = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
};

function createProductionApp() {
  const firebaseOptions = {
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  const googleAccount = createGoogleAccount({
    webClientId: settings.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: settings.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  });
  void preventAutoHideAsync();
  return createApp({
    backend: connectBackend(firebaseOptions, getReactNativePersistence(AsyncStorage)),
    device: { googleAccount, softphone, HtmlView, DatePicker, shareFile },
    storage: AsyncStorage,
  });
}

const missing = Object.entries(settings).flatMap(([name, value]) => (value ? [] : name));

registerRootComponent(
  missing.length > 0 ? createMissingSettingsScreen(missing) : createProductionApp(),
);
