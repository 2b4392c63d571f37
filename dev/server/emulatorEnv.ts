import { LOOPBACK, PORTS } from '../addresses';

/** Points Google's libraries at the emulators, and stops them looking for a cloud around them. */
export const EMULATOR_ENV = {
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};
