import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt, defineJsonSecret, defineString } from 'firebase-functions/params';
import { object, string } from 'yup';

import { parseInput } from '@/domain/core/fields';

import { createFunctions } from './createFunctions';
import { createProviders } from './providers';

const publicUrl = defineString('PUBLIC_URL', {
  description: 'The address of the "site" function, or of your own domain in front of it',
});
const workspaceCreators = defineString('WORKSPACE_CREATORS', {
  description: 'Who may create a workspace: email addresses, domains, or * for anyone',
});
const dailyEmails = defineInt('DAILY_EMAILS', { default: 2000 });
const dailyTexts = defineInt('DAILY_TEXTS', { default: 1000 });
const secrets = defineJsonSecret('TENDRIL_SECRETS');

const signingSchema = object({ signingKey: string().required().min(32) });

setGlobalOptions({ secrets: [secrets], memory: '1GiB', maxInstances: 10 });

export const { api, site, deliverMessage, deliverTeamMessage, minuteJobs, hourlyJobs } =
  createFunctions(() => {
    const app = initializeApp();
    return {
      db: getFirestore(app),
      auth: getAuth(app),
      providers: createProviders(secrets.value()),
      settings: {
        publicUrl: publicUrl.value().trim().replace(/\/+$/, ''),
        workspaceCreators: workspaceCreators.value().split(/[\s,;]+/),
        dailyEmails: dailyEmails.value(),
        dailyTexts: dailyTexts.value(),
        signingKey: parseInput(signingSchema, secrets.value()).signingKey,
      },
      now: Date.now,
    };
  });
