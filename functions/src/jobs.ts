import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@/domain/core/time';

import { areas } from './areas';
import type { Job } from './core/area';
import { logFailure } from './core/log';
import type { Server } from './core/server';
import { checkMailbox } from './messages/email/checkMailbox';
import { deliverDueMessages } from './messages/outbound/deliver';

const MAILBOX_HEAD_START = 20 * SECOND;

async function runEach(server: Server, jobs: Job[]) {
  for (const job of jobs) {
    await job(server).catch((error: unknown) => logFailure(`The job ${job.name} failed`, error));
  }
}

/**
 * Replies are read first, so that they stop their sequences, though a slow mailbox is not waited
 * for. Messages are delivered last.
 */
export async function runMinuteJobs(
  server: Server,
  { mailboxHeadStart = MAILBOX_HEAD_START } = {},
) {
  const reading = runEach(server, [checkMailbox]);
  await Promise.race([reading, sleep(mailboxHeadStart, null, { ref: false })]);
  const areaJobs = areas.flatMap((area) => area.minuteJobs ?? []);
  await runEach(server, [...areaJobs, deliverDueMessages]);
  await reading;
}

export function runHourlyJobs(server: Server) {
  const areaJobs = areas.flatMap((area) => area.hourlyJobs ?? []);
  return runEach(server, areaJobs);
}
