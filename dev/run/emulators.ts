import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { stripVTControlCharacters } from 'node:util';

import { PROJECT_ID } from '../addresses';
import { beforeExit, exit, SetupProblem } from './command';
import { startProcess } from './processes';

type Emulator = 'auth' | 'firestore' | 'functions';

const CONFIG = 'firebase.dev.json';
const LAN_CONFIG = 'firebase.lan.json';
const FRESH_CONNECTIONS = pathToFileURL('dev/run/freshConnections.mjs');
const READY = 'All emulators ready';
// After that, only what the functions log and what goes wrong is worth a line.
const NEWS = /^(>|⚠|⬢|Error)|Loaded functions|Rules updated/;
const BROKEN = 'Failed to load function definition';
const CHATTER = /Debugger|For help, see|verification passed|"node" version|Java version/;

/** The CLI takes its hosts only from a file, which must sit beside the files that it names. */
function writeLanConfig(emulators: Emulator[]) {
  const config = JSON.parse(readFileSync(CONFIG, 'utf8'));
  for (const name of emulators) config.emulators[name].host = '0.0.0.0';
  writeFileSync(LAN_CONFIG, JSON.stringify(config));
  beforeExit(() => rmSync(LAN_CONFIG, { force: true }));
  return LAN_CONFIG;
}

/** Resolves once they are ready. What they print until then is shown only if they fail. */
export function startEmulators(emulators: Emulator[], { isOnLan = false } = {}) {
  const cli = startProcess(
    'firebase',
    [
      'emulators:start',
      `--project=${PROJECT_ID}`,
      `--config=${isOnLan ? writeLanConfig(emulators) : CONFIG}`,
      `--only=${emulators.join(',')}`,
      // This keeps one warm process, where the emulator would start one for each parallel request.
      // It names no port, since a reload starts the new process before the old has let go of its.
      ...(emulators.includes('functions') ? ['--inspect-functions'] : []),
    ],
    {
      // Out of Ctrl-C's reach: a second signal would make the CLI quit and leave Java running.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --import=${FRESH_CONNECTIONS}`,
        FUNCTIONS_DISCOVERY_TIMEOUT: '30',
        // The CLI otherwise lists the functions through a server that can outlive it.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      },
    },
  );

  return new Promise<void>((resolve) => {
    let startUpLog: string[] | null = [];
    const fail = (problem: string) =>
      exit(1, new SetupProblem([...(startUpLog ?? []), problem].join('\n')));

    function hear(line: string) {
      if (cli.killed) return;
      if (!startUpLog) {
        if (NEWS.test(stripVTControlCharacters(line)) && !CHATTER.test(line)) console.log(line);
      } else if (line.includes(READY)) {
        startUpLog = null;
        resolve();
      } else {
        startUpLog.push(line);
        if (line.includes(BROKEN)) void fail('The functions could not be loaded.');
      }
    }

    for (const input of [cli.stdout, cli.stderr]) {
      if (input) createInterface({ input }).on('line', hear);
    }
    cli.on('close', () => fail('The Firebase emulators stopped: see firebase-debug.log.'));
  });
}
