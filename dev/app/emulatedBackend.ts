import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { connectBackend, type Backend } from '@/services/backend';

import { PORTS, PROJECT_ID } from '../addresses';

export function connectToEmulators(
  host: string,
  persistence: Persistence,
  appName?: string,
): Backend {
  const backend = connectBackend(
    { apiKey: 'emulator', projectId: PROJECT_ID },
    persistence,
    appName,
  );
  connectAuthEmulator(backend.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.db, host, PORTS.firestore);
  connectFunctionsEmulator(backend.functions, host, PORTS.functions);
  return backend;
}
