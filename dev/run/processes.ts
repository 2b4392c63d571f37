import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { SECOND } from '@/domain/core/time';

import { beforeExit } from './command';

// The Firebase CLI waits up to a minute for running functions before it stops its Java process.
const TIME_TO_STOP = 75 * SECOND;
const PAUSE_AFTER_CRASH = 5 * SECOND;

async function stopProcess(child: ChildProcess) {
  if (child.exitCode !== null || child.signalCode !== null) return;
  const lastResort = setTimeout(() => child.kill('SIGKILL'), TIME_TO_STOP);
  if (!child.killed) child.kill('SIGTERM');
  await once(child, 'exit');
  clearTimeout(lastResort);
}

/** Starts a process that is stopped when this command ends. */
export function startProcess(program: string, args: string[], options: SpawnOptions = {}) {
  const child = spawn(program, args, { stdio: 'inherit', ...options });
  beforeExit(() => stopProcess(child));
  return child;
}

export function startNode(args: string[], options?: SpawnOptions) {
  return startProcess(process.execPath, args, options);
}

/** Starts a process again whenever it crashes, so that one bad edit does not end the rest. */
export function keepRunning(name: string, start: () => ChildProcess) {
  let child: ChildProcess;

  function launch() {
    const launched = start();
    child = launched;
    launched.on('exit', (code, signal) => {
      if (launched.killed || code === 0 || signal === 'SIGINT') return;
      console.error(`${name} crashed, and will start again in a moment.`);
      const pause = setTimeout(() => child === launched && launch(), PAUSE_AFTER_CRASH);
      beforeExit(() => clearTimeout(pause));
    });
  }

  launch();
  return {
    async restart() {
      await stopProcess(child);
      launch();
    },
  };
}
