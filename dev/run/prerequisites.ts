import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';

import { LOOPBACK, PORTS } from '../addresses';
import { SetupProblem } from './command';

export type PortName = keyof typeof PORTS;

function findOnPath(...names: string[]): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(path.delimiter);
  return names.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
}

export function findChromium(): string {
  const found =
    process.env.CHROMIUM_PATH ?? findOnPath('chromium', 'chromium-browser', 'google-chrome');
  if (!found) throw new SetupProblem('Chromium is missing: put it on PATH, or set CHROMIUM_PATH.');
  return found;
}

export function requireEmulatorTools() {
  if (!('require_module' in process.features && process.features.require_module)) {
    throw new SetupProblem(`Node ${process.versions.node} is too old: use 20.19, 22.12 or newer.`);
  }
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupProblem('Java is missing: the Firestore emulator needs Java 17 or newer.');
  }
  if (!findOnPath('firebase')) {
    throw new SetupProblem('The Firebase CLI is missing: run "npm install -g firebase-tools@14".');
  }
}

export function isListening(name: PortName): Promise<boolean> {
  const socket = connect(PORTS[name], LOOPBACK);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

export async function requireFreePorts(names: PortName[]) {
  for (const name of names) {
    if (await isListening(name)) {
      throw new SetupProblem(`Port ${PORTS[name]} (${name}) is taken: stop whatever is using it.`);
    }
  }
}
