// The process beside the emulators. It hosts the stand-ins, runs the scheduled jobs and seeds the
// demo. The Functions emulator answers one request at a time, so there a job would hold up the app.

import { rmSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { inspect, parseArgs } from 'node:util';

import { MINUTE, SECOND } from '@/domain/core/time';
import { inTurn } from '@/functions/src/core/turns';

import { functionUrl, PORTS, PROJECT_ID } from '../addresses';
import { createClock } from '../server/clock';
import { connectToEmulators } from '../server/connect';
import { devSettings } from '../server/settings';
import { startStandIns, type StandIns } from '../standIns';
import { BUNDLES, writeIfChanged } from './bundles';
import type * as ServerCode from './serverCode';

// While this file exists, the triggers in dev/functions/index.ts do nothing.
const SEEDING_FLAG = 'dev/functions/lib/.seeding';

const { host, live } = parseArgs({
  options: { host: { type: 'string' }, live: { type: 'boolean' } },
}).values;
const settings = devSettings(functionUrl('site', host));
const { db, auth } = connectToEmulators(PROJECT_ID);

let now = Date.now;
let loadedVersion = 0;

function latestServerCode(): typeof ServerCode {
  const file = path.resolve(BUNDLES.serverCode.file);
  const load = createRequire(file);
  const version = statSync(file).mtimeMs;
  if (version !== loadedVersion) delete load.cache[file];
  loadedVersion = version;
  return load(file);
}

/** Jobs and seeding take turns, since a job on today's clock would run ahead of the demo's past. */
function alone(work: () => Promise<void>) {
  return inTurn('backstage', work);
}

async function runJobs(standIns: StandIns, jobs: 'runMinuteJobs' | 'runHourlyJobs') {
  const code = latestServerCode();
  const providers = code.createProviders(standIns.config);
  await code[jobs]({ db, auth, providers, settings, now });
  providers.mailer?.close();
}

async function repeat(pause: number, work: () => Promise<void>) {
  for (;;) {
    await sleep(pause);
    await alone(work).catch(console.error);
  }
}

/** Lends the stand-ins to the demo's back-dated server, with no trigger to send ahead of it. */
async function resetDemo(standIns: StandIns) {
  const clock = createClock(Date.now());
  writeFileSync(SEEDING_FLAG, '');
  now = clock.now;
  try {
    await latestServerCode().seedDemo({ db, auth, standIns, clock, settings });
  } finally {
    now = Date.now;
    standIns.sendEventsTo(functionUrl('site'));
    rmSync(SEEDING_FLAG);
  }
}

async function main() {
  rmSync(SEEDING_FLAG, { force: true });
  const standIns = await startStandIns({ now: () => now(), isLive: live, ports: PORTS, host });
  standIns.sendEventsTo(functionUrl('site'));
  const config = JSON.stringify({ providers: standIns.config, settings });
  writeIfChanged('dev/functions/lib/config.json', config);

  standIns.app.get('/api/health', (_request, response) => void response.send('Tendril'));
  standIns.app.post('/api/demo', (_request, response) =>
    alone(() => resetDemo(standIns)).then(
      () => response.json({ ok: true }),
      (error: unknown) =>
        response
          .status(500)
          .type('text')
          .send(inspect(error, { depth: 4 })),
    ),
  );

  void repeat(3 * SECOND, () => runJobs(standIns, 'runMinuteJobs'));
  void repeat(MINUTE, () => runJobs(standIns, 'runHourlyJobs'));
}

void main();
