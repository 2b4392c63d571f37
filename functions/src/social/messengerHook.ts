import { Router } from 'express';
import type { Timestamp } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { DAY, type Instant } from '@/domain/core/time';

import { Changes, expiryAt } from '../core/changes';
import { privateCollection } from '../core/documents';
import { drainDue } from '../core/dueWork';
import { logFailure } from '../core/log';
import type { Server, Tenant } from '../core/server';
import type { MessengerEvent } from '../providers/meta/webhook';
import { findTenantByPage, metaOf } from './access';
import { handleMessengerEvents } from './messengerEvents';

const PATH = '/hooks/meta';
const BACKLOG = 'messengerBacklog';
const BACKLOG_LIFE = 7 * DAY;

/** Meta wants its answer within five seconds. A larger batch is stored, for the minute job. */
const MAX_HANDLED_AT_ONCE = 20;
// Ten of the longest messages still fit in one document.
const EVENTS_PER_PARCEL = 10;

interface Parcel {
  workspaceId: string;
  status: 'waiting';
  dueAt: Instant;
  events: MessengerEvent[];
  expireAt: Timestamp;
}

function keepForLater(tenant: Tenant, events: MessengerEvent[]) {
  const changes = new Changes();
  for (let start = 0; start < events.length; start += EVENTS_PER_PARCEL) {
    changes.create(privateCollection<Parcel>(tenant, BACKLOG).doc(), {
      workspaceId: tenant.workspace.id,
      status: 'waiting',
      dueAt: tenant.now(),
      events: events.slice(start, start + EVENTS_PER_PARCEL),
      expireAt: expiryAt(tenant.now() + BACKLOG_LIFE),
    });
  }
  return changes.commit(tenant);
}

// After an hour of failed webhooks Meta unsubscribes the page, so we do the retrying ourselves.
async function handleOrKeep(tenant: Tenant, events: MessengerEvent[]) {
  try {
    await handleMessengerEvents(tenant, events);
  } catch (error) {
    logFailure('Could not handle Messenger events', error);
    await keepForLater(tenant, events);
  }
}

export function drainMessengerBacklog(server: Server) {
  return drainDue<Parcel>(server, {
    collection: BACKLOG,
    status: 'waiting',
    dueField: 'dueAt',
    async handle(tenant, parcel) {
      await handleMessengerEvents(tenant, parcel.data().events);
      await parcel.ref.delete();
    },
  });
}

export function messengerHookRoutes(server: Server) {
  return Router()
    .get(PATH, (request, response) => {
      response.type('text').send(metaOf(server).webhook.answerHandshake(request));
    })
    .post(PATH, async (request, response) => {
      const eventsByPage = metaOf(server).webhook.readEvents(request);
      const isLarge = [...eventsByPage.values()].flat().length > MAX_HANDLED_AT_ONCE;
      const take = isLarge ? keepForLater : handleOrKeep;
      await pMap(eventsByPage, async ([pageId, events]) => {
        const tenant = await findTenantByPage(server, pageId);
        if (tenant) await take(tenant, events);
      });
      response.sendStatus(200);
    });
}
