import { randomBytes } from 'node:crypto';

import { MEMBER_LOGIN, OWNER_LOGIN, type TestLogin } from '../logins';
import { startStandIns } from '../standIns';
import { createBusiness, type BusinessOptions } from './business';
import { createClock } from './clock';
import { connectToEmulators, eraseProject } from './connect';
import { hostServer, type Overrides } from './host';
import { userFor } from './person';

/** owner@example.com for the first business, owner2@example.com for the second, and so on. */
function numberedUser({ email, name }: TestLogin, count: number) {
  return userFor(count === 1 ? email : email.replace('@', `${count}@`), name);
}

/**
 * A whole Tendril server with stand-ins of its own, on a new project of the running emulators.
 * That project has no triggers and no timer, so nothing happens until it is asked for.
 */
export async function startDeployment(overrides: Overrides = {}) {
  const projectId = `demo-${randomBytes(8).toString('hex')}`;
  const { db, auth, disconnect } = connectToEmulators(projectId);
  const clock = createClock();
  const standIns = await startStandIns({ now: clock.now });
  const host = await hostServer({ db, auth, standIns, clock, ...overrides });
  let businessCount = 0;

  return {
    ...host,
    projectId,
    createBusiness(options: Partial<BusinessOptions> = {}) {
      businessCount += 1;
      const owner = numberedUser(OWNER_LOGIN, businessCount);
      const member = numberedUser(MEMBER_LOGIN, businessCount);
      return createBusiness(host, { owner, member, ...options });
    },
    async stop() {
      await host.stop();
      await Promise.all([standIns.stop(), disconnect(), eraseProject(projectId)]);
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;
