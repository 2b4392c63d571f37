import { areas } from './areas';
import type { Job } from './core/area';
import { logFailure } from './core/log';
import type { Server } from './core/server';
import { checkMailbox } from './messages/email/checkMailbox';
import { deliverDueMessages } from './messages/outbound/deliver';

async function runEach(server: Server, jobs: Job[]) {
  for (const job of jobs) {
    await job(server).catch((error: unknown) => logFailure(`The job ${job.name} failed`, error));
  }
}

/** Replies are read first, so that they stop their sequences, and messages are delivered last. */
export function runMinuteJobs(server: Server) {
  const areaJobs = areas.flatMap((area) => area.minuteJobs ?? []);
  return runEach(server, [checkMailbox, ...areaJobs, deliverDueMessages]);
}

export function runHourlyJobs(server: Server) {
  const areaJobs = areas.flatMap((area) => area.hourlyJobs ?? []);
  return runEach(server, areaJobs);
}
