import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { EMULATOR_ENV } from './emulatorEnv';

/** The Admin SDK on one project of the running emulators. */
export function connectToEmulators(projectId: string) {
  Object.assign(process.env, EMULATOR_ENV);
  const app = initializeApp({ projectId }, randomUUID());
  const db = getFirestore(app);
  return {
    db,
    auth: getAuth(app),
    async disconnect() {
      await db.terminate();
      await deleteApp(app);
    },
  };
}

export async function eraseProject(projectId: string) {
  const emulator = `http://${EMULATOR_ENV.FIRESTORE_EMULATOR_HOST}/emulator/v1`;
  await fetch(`${emulator}/projects/${projectId}/databases/(default)/documents`, {
    method: 'DELETE',
  });
}
