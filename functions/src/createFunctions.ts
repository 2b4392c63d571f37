import { onInit } from 'firebase-functions/core';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { HttpsError, onCall, onRequest, type CallableRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { Refusal } from '@/domain/core/refusal';
import type { OutboundMessage } from '@/domain/messages/types';

import { answerCall } from './api';
import { exists, read, type Ref } from './core/documents';
import { logFailure } from './core/log';
import type { Server, SignedInUser } from './core/server';
import { findTenant } from './core/tenants';
import { runHourlyJobs, runMinuteJobs } from './jobs';
import { deliver } from './messages/outbound/deliver';
import { TEAM_MESSAGES_PATH } from './messages/outbound/queue';
import { createSite } from './site';

// A send that is cut off is left in doubt, and a crowd of emails can wait minutes for a connection.
const JOB_TIMEOUT_SECONDS = 540;

function userOf({ auth }: CallableRequest): SignedInUser | null {
  if (!auth?.token.email || !auth.token.email_verified) return null;
  return { uid: auth.uid, email: auth.token.email.toLowerCase(), name: auth.token.name ?? '' };
}

/** The deployed functions. `buildServer` runs when an instance starts, once secrets can be read. */
export function createFunctions(buildServer: () => Server) {
  let server: Server;
  let site: ReturnType<typeof createSite>;
  onInit(() => {
    server = buildServer();
    site = createSite(server);
  });

  const deliverOnQueue = (collectionPath: string) =>
    onDocumentCreated(
      {
        document: `workspaces/{workspaceId}/${collectionPath}/{id}`,
        timeoutSeconds: JOB_TIMEOUT_SECONDS,
      },
      async ({ data }) => {
        if (data?.get('status') !== 'queued') return;
        const [tenant, seen] = await Promise.all([
          findTenant(server, data.get('workspaceId')),
          read(server.db.doc(data.ref.path) as Ref<OutboundMessage>),
        ]);
        if (tenant && exists(seen)) await deliver(tenant, seen);
      },
    );

  return {
    // One function answers every callable, so that one warm instance serves the whole app.
    api: onCall(async (request) => {
      try {
        return await answerCall(server, userOf(request), request.data);
      } catch (error) {
        if (error instanceof Refusal) {
          throw new HttpsError(error.code, error.message, {
            refusal: error.message,
            ...error.details,
          });
        }
        logFailure('A callable failed', error);
        throw new HttpsError('internal', 'Something went wrong on our side');
      }
    }),
    site: onRequest((request, response) => void site(request, response)),
    deliverMessage: deliverOnQueue('messages'),
    deliverTeamMessage: deliverOnQueue(TEAM_MESSAGES_PATH),
    minuteJobs: onSchedule({ schedule: '* * * * *', timeoutSeconds: JOB_TIMEOUT_SECONDS }, () =>
      runMinuteJobs(server),
    ),
    hourlyJobs: onSchedule({ schedule: '17 * * * *', timeoutSeconds: JOB_TIMEOUT_SECONDS }, () =>
      runHourlyJobs(server),
    ),
  };
}
