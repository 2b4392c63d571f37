import { randomBytes } from 'node:crypto';
import { createServer } from 'node:http';

import express, { type RequestHandler } from 'express';

import type { Server, Settings } from '@/functions/src/core/server';
import { runHourlyJobs, runMinuteJobs } from '@/functions/src/jobs';
import { checkMailbox } from '@/functions/src/messages/email/checkMailbox';
import { deliverDueMessages } from '@/functions/src/messages/outbound/deliver';
import { createProviders, type Providers } from '@/functions/src/providers';
import { createSite } from '@/functions/src/site';

import { LOOPBACK } from '../addresses';
import type { StandIns } from '../standIns';
import type { Clock } from './clock';
import { listen, parseBodies } from './http';
import { personOn, userFor } from './person';
import { devSettings } from './settings';

export interface Overrides {
  /** Null leaves a provider not connected. */
  providers?: Partial<Providers>;
  settings?: Partial<Settings>;
}

interface HostOptions extends Overrides, Pick<Server, 'db' | 'auth'> {
  standIns: StandIns;
  clock: Clock;
}

/** Cloud Functions hands a function its requests without the function's own path. */
const hideMountPath: RequestHandler = (request, _response, next) => {
  Object.assign(request, { baseUrl: '', originalUrl: request.url });
  next();
};

/** Runs the real server code in this process, and has the stand-ins send their events to it. */
export async function hostServer({ db, auth, standIns, clock, ...overrides }: HostOptions) {
  const front = express().enable('trust proxy').disable('x-powered-by');
  const listener = await listen(createServer(front));
  // Under a path, as a function is. Ports get reused, and the server caches by public address.
  const sitePath = `/site-${randomBytes(3).toString('hex')}`;
  const siteUrl = `http://${LOOPBACK}:${listener.port}${sitePath}`;
  const adapters = createProviders(standIns.config);
  const server: Server = {
    db,
    auth,
    providers: { ...adapters, ...overrides.providers },
    settings: { ...devSettings(siteUrl), ...overrides.settings },
    now: clock.now,
  };
  const { publicUrl } = server.settings;
  front.use(sitePath, hideMountPath, parseBodies(), createSite(server));
  standIns.sendEventsTo(siteUrl);

  /** Takes a path or a whole public link. A redirect is returned, not followed. */
  function fetchSite(address: string, init?: RequestInit) {
    const path = address.startsWith(publicUrl) ? address.slice(publicUrl.length) : address;
    if (!path.startsWith('/')) throw new Error(`"${address}" is not on the public site`);
    return fetch(`${siteUrl}${path}`, { redirect: 'manual', ...init });
  }

  return {
    server,
    standIns,
    clock,
    publicUrl,
    fetch: fetchSite,
    /** Posts as a browser's form does. Give pairs to repeat a name. */
    postForm: (address: string, fields: Record<string, string> | string[][] = {}) =>
      fetchSite(address, { method: 'POST', body: new URLSearchParams(fields) }),
    signIn: (email: string, name?: string) => personOn(server, userFor(email, name), null),
    sentTo: standIns.sent.to,
    lastSentTo(address: string) {
      const last = standIns.sent.to(address).at(-1);
      if (!last) throw new Error(`Nothing was sent to ${address}`);
      return last;
    },
    /** Sends what is queued, as the trigger does in production. */
    deliver: () => deliverDueMessages(server),
    checkMailbox: () => checkMailbox(server),
    runMinuteJobs: () => runMinuteJobs(server),
    runHourlyJobs: () => runHourlyJobs(server),
    async stop() {
      adapters.mailer?.close();
      await listener.close();
    },
  };
}

export type Host = Awaited<ReturnType<typeof hostServer>>;
