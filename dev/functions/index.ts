import { readFileSync } from 'node:fs';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '@/functions/src/createFunctions';
import { createProviders } from '@/functions/src/providers';

// The emulator never fires a schedule, so dev/run/backstage.ts runs the jobs.
export const { api, site, deliverMessage, deliverTeamMessage } = createFunctions(() => {
  // Written when the stand-ins start. It takes the place of production's params and secret.
  const { providers, settings } = JSON.parse(readFileSync('lib/config.json', 'utf8'));
  const app = initializeApp();
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    providers: createProviders(providers),
    settings,
    now: Date.now,
  };
});
