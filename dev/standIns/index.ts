import { createServer } from 'node:http';

import express from 'express';

import type { Instant } from '@/domain/core/time';

import { LOOPBACK } from '../addresses';
import { listen, parseBodies } from '../server/http';
import { createFaults } from './core/faults';
import { createGatewayStandIn } from './core/gateway';
import { createSentLog } from './core/sentLog';
import type { StandIn, StandInContext } from './core/standIn';
import { postWithRetries } from './core/webhooks';
import { startEmail } from './email';
import { startMeta } from './meta';
import { startPayments } from './payments';
import { allowOtherOrigins, simulatorApi } from './simulator/api';
import { faultsPanel } from './simulator/faultsPanel';
import { simulatorPages } from './simulator/pages';
import { startTelephony } from './telephony';
import { startVoice } from './voice';
import { startYouTube } from './youtube';

const LIVE_WEBHOOK_RETRIES = 6;

interface Options {
  now: () => Instant;
  isLive?: boolean;
  /** Any free port is used for each that is left out. */
  ports?: { simulator?: number; smtp?: number; imap?: number };
  /** This computer's address as a browser reaches it. */
  host?: string;
}

/** Starts a stand-in for every provider. All but the mail servers share the simulator's port. */
export async function startStandIns({ now, isLive = false, ports = {}, host = LOOPBACK }: Options) {
  const app = express().use(allowOtherOrigins);
  const boundTo = host === LOOPBACK ? LOOPBACK : '0.0.0.0';
  const listener = await listen(createServer(app), ports.simulator, boundTo);
  const sent = createSentLog(now);
  const faults = createFaults();
  let siteUrl = '';
  let isStopped = false;

  const contextFor = (name: string): StandInContext => ({
    url: `http://${LOOPBACK}:${listener.port}/${name}`,
    browserUrl: `http://${host}:${listener.port}/${name}`,
    isLive,
    now,
    sent,
    faults,
    postWebhook: (path, request) =>
      postWithRetries(`${siteUrl}${path}`, request, isLive ? LIVE_WEBHOOK_RETRIES : 0),
    later(milliseconds, work) {
      const run = async () => isStopped || work();
      setTimeout(() => run().catch((error) => isStopped || console.error(error)), milliseconds);
    },
  });

  const carrier = createGatewayStandIn(contextFor('telephony'), 'telephony');
  const [telephony, email, voice, payments, meta, youtube] = await Promise.all([
    startTelephony(contextFor('telephony'), carrier),
    startEmail(contextFor('email'), ports),
    startVoice(contextFor('voice'), carrier),
    startPayments(contextFor('payments')),
    startMeta(contextFor('meta')),
    startYouTube(contextFor('youtube')),
  ]);
  const named = Object.entries<StandIn>({ telephony, email, voice, payments, meta, youtube });

  const panels = new Map(named.flatMap(([name, { panel }]) => (panel ? [[name, panel]] : [])));
  panels.set('faults', faultsPanel(faults));
  app.use('/api', simulatorApi({ sent, faults, texts: telephony.control, email: email.control }));
  app.use(parseBodies(), simulatorPages(panels, sent));
  for (const [name, { routes }] of named) if (routes) app.use(`/${name}`, routes);

  return {
    /** What `createProviders` takes to use these stand-ins. */
    config: {
      ...email.config,
      telephony: telephony.config,
      payments: payments.config,
      meta: meta.config,
      youtube: youtube.config,
    },
    url: `http://${LOOPBACK}:${listener.port}`,
    app,
    sent,
    faults,
    email: email.control,
    telephony: telephony.control,
    voice: voice.control,
    payments: payments.control,
    meta: meta.control,
    youtube: youtube.control,
    sendEventsTo(url: string) {
      siteUrl = url;
    },
    async stop() {
      isStopped = true;
      await Promise.all([listener.close(), ...named.map(([, standIn]) => standIn.stop?.())]);
    },
  };
}

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;
