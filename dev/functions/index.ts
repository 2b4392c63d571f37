import { existsSync, readFileSync } from 'node:fs';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '@/functions/src/createFunctions';
import { createProviders } from '@/functions/src/providers';

const functions = createFunctions(() => {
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

type Trigger = typeof functions.deliverMessage;

/**
 * The demo sends its own messages, on a clock set in the past. The emulator has a switch for its
 * triggers, but every reload of this code turns that back on.
 */
function pausedWhileSeeding(trigger: Trigger): Trigger {
  const run = (event: Parameters<Trigger>[0]) =>
    existsSync('lib/.seeding') ? null : trigger(event);
  return Object.assign(run, trigger);
}

// The emulator never fires a schedule, so dev/run/backstage.ts runs the jobs.
export const { api, site } = functions;
export const deliverMessage = pausedWhileSeeding(functions.deliverMessage);
export const deliverTeamMessage = pausedWhileSeeding(functions.deliverTeamMessage);
