import pRetry from 'p-retry';

import { MINUTE } from '@/domain/core/time';

import { LOOPBACK, simulatorUrl } from '../addresses';
import { buildBundle, watchBundle } from './build';
import { BUNDLES } from './bundles';
import { SetupProblem } from './command';
import { startEmulators } from './emulators';
import {
  isListening,
  requireEmulatorTools,
  requireFreePorts,
  type PortName,
} from './prerequisites';
import { keepRunning, startNode } from './processes';

const STACK_PORTS: PortName[] = [
  'firestore',
  'auth',
  'functions',
  'simulator',
  'smtp',
  'imap',
  'firestoreWebsocket',
  'emulatorHub',
  'emulatorLogging',
];

/** Waits for an answer, since the stand-ins may be starting, or busy loading an edit. */
function doStandInsAnswer(): Promise<boolean> {
  const signal = AbortSignal.timeout(MINUTE);
  async function ask() {
    const response = await fetch(`${simulatorUrl()}/api/health`, { signal });
    if ((await response.text()) !== 'Tendril') throw new Error('Not ready');
    return true;
  }
  return pRetry(ask, { retries: Infinity, minTimeout: 200, factor: 1, signal }).catch(() => false);
}

export async function isStackRunning(): Promise<boolean> {
  return (await isListening('emulatorHub')) && doStandInsAnswer();
}

/** Deletes the demo workspace of the running stack, if it has one, and makes it anew. */
export async function resetDemo() {
  const response = await fetch(`${simulatorUrl()}/api/demo`, { method: 'POST' });
  if (!response.ok) throw new SetupProblem(`The demo data failed: ${await response.text()}`);
}

/**
 * Starts all that the app talks to: the emulators, the stand-ins and the jobs. A live stack
 * reloads on edits, and its stand-ins also act by themselves.
 */
export async function startStack({ isLive, host = LOOPBACK }: { isLive: boolean; host?: string }) {
  requireEmulatorTools();
  await requireFreePorts(STACK_PORTS);
  for (const bundle of Object.values(BUNDLES)) await buildBundle(bundle);

  console.log('Starting the emulators and the stand-ins…');
  await startEmulators(['auth', 'firestore', 'functions'], { isOnLan: host !== LOOPBACK });
  const args = [BUNDLES.backstage.file, `--host=${host}`, ...(isLive ? ['--live'] : [])];
  const backstage = keepRunning('The stand-ins', () =>
    startNode(args, { stdio: ['ignore', 'inherit', 'inherit'] }),
  );
  if (!(await doStandInsAnswer())) throw new SetupProblem('The stand-ins did not start.');

  if (!isLive) return;
  await watchBundle(BUNDLES.functions);
  await watchBundle(BUNDLES.serverCode);
  await watchBundle(BUNDLES.backstage, backstage.restart);
}
