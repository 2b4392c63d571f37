import { constants } from 'node:os';

import { EMULATOR_ENV } from '../server/emulatorEnv';

/** Something that the person at the keyboard can put right. It is shown without a stack. */
export class SetupProblem extends Error {}

const cleanUps: (() => unknown)[] = [];
let isExiting = false;

/** Clean-ups run last first, however the command ends. */
export function beforeExit(cleanUp: () => unknown) {
  cleanUps.push(cleanUp);
}

export async function exit(code: number, reason?: unknown) {
  if (isExiting) return;
  isExiting = true;
  if (reason) console.error(reason instanceof SetupProblem ? reason.message : reason);
  while (cleanUps.length > 0) await Promise.resolve().then(cleanUps.pop()).catch(console.error);
  process.exit(code);
}

/** Runs a command, which returns its exit code, and then stops all that it started. */
export function runCommand(command: () => Promise<number>) {
  Object.assign(process.env, EMULATOR_ENV, {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    NO_UPDATE_NOTIFIER: '1',
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => exit(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', (error) => exit(1, error));
  // A signal to npm can end the shell between it and this process without being passed on.
  const parent = process.ppid;
  if (process.env.npm_lifecycle_event) setInterval(() => process.ppid === parent || exit(1), 500);
  command().then(exit, (error: unknown) => exit(1, error));
}
