import { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { GoogleAccount } from '@/services/device';

export function createGoogleAccount(clientIds: {
  webClientId?: string;
  iosClientId?: string;
}): GoogleAccount {
  GoogleSignin.configure(clientIds);
  return {
    async requestIdToken() {
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      if (!response.data.idToken) throw new Error('Google gave no ID token');
      return response.data.idToken;
    },
    async forget() {
      await GoogleSignin.signOut();
    },
  };
}
