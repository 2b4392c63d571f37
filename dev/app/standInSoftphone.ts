import { Platform } from 'react-native';

import type { Softphone } from '@/services/device/softphone';

const OFFER_WITHOUT_AUDIO = 'v=0\r\no=- 0 0 IN IP4 127.0.0.1\r\ns=-\r\nt=0 0\r\n';

async function isBlockedInBrowser(): Promise<boolean> {
  if (Platform.OS !== 'web' || !window.isSecureContext) return false;
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return state === 'denied';
}

/** Goes through every step of a call in silence, since Expo Go has no WebRTC. */
export const standInSoftphone: Softphone = {
  async openLine() {
    if (await isBlockedInBrowser()) return null;
    return { offer: OFFER_WITHOUT_AUDIO, connect: async () => {}, setMuted() {}, close() {} };
  },
};
