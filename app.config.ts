import type { ExpoConfig } from 'expo/config';

const APP_ID = 'com.tendril.app';
const BRAND_GREEN = '#346556';

const REASONS = {
  camera: "Tendril uses the camera to scan your guests' tickets.",
  microphone: 'Tendril uses the microphone for the calls that you make in the app.',
  photos: 'Tendril uses the photos that you choose for your pages, events and posts.',
};

// Google's sheet returns to an iPhone app through the client id, written backwards.
const googleUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.')
  .reverse()
  .join('.');
const googlePlugins: ExpoConfig['plugins'] = googleUrlScheme
  ? [['@react-native-google-signin/google-signin', { iosUrlScheme: googleUrlScheme }]]
  : [];

const config: ExpoConfig = {
  name: 'Tendril',
  slug: 'tendril',
  scheme: 'tendril',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      // Lets a call go on while the screen is locked.
      UIBackgroundModes: ['audio'],
      // HTTPS only, except for a development build's own computer.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // The saved copy holds customers' details, which should not leave the device in a backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_GREEN,
    },
    // Libraries add these for features that we do not use. docs/devices.md explains the rest.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.BLUETOOTH',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ...googlePlugins,
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 220,
        backgroundColor: BRAND_GREEN,
        dark: { backgroundColor: '#204036' },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: REASONS.photos,
        cameraPermission: REASONS.camera,
        microphonePermission: REASONS.microphone,
      },
    ],
    ['expo-camera', { cameraPermission: REASONS.camera, microphonePermission: REASONS.microphone }],
    [
      '@config-plugins/react-native-webrtc',
      { cameraPermission: REASONS.camera, microphonePermission: REASONS.microphone },
    ],
    // The app is in English, so it must not be mirrored on a device set to Arabic or Hebrew.
    ['expo-localization', { supportsRTL: false }],
    'expo-web-browser',
  ],
};

export default config;
