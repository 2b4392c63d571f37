import { DAY } from '@/domain/core/time';

import { hostServer } from '../server/host';
import { seedCalls } from './calls';
import { seedContacts } from './contacts';
import { seedConversations, showLatestMessages } from './conversations';
import { createDemo, type Demo } from './core/demo';
import { recreateDemoWorkspace } from './core/workspace';
import { seedEvents } from './events';
import { seedPages } from './pages';
import { seedSales } from './sales';
import { seedSequences } from './sequences';
import { seedSocial } from './social';
import { seedTasks } from './tasks';
import { seedTeam } from './team';
import { seedTemplates } from './templates';

const SEEDS = [
  seedContacts,
  seedConversations,
  seedPages,
  seedSequences,
  seedEvents,
  seedTemplates,
  seedTeam,
  seedTasks,
  seedSales,
  seedCalls,
  seedSocial,
];

const WORKSPACE_AGE = 45 * DAY;
const FIRST_DAY_OF_A_SEED = -30;

/** A seed that fails leaves only its own section empty. */
async function runSeeds(demo: Demo) {
  const failures: Error[] = [];
  for (const seed of SEEDS) {
    await demo.goTo(demo.day(FIRST_DAY_OF_A_SEED));
    await seed(demo).catch((cause) => failures.push(new Error(`${seed.name} failed`, { cause })));
  }
  await demo.goTo(demo.today);
  await demo.runMinuteJobs();
  await showLatestMessages(demo);
  if (failures.length > 0) throw new AggregateError(failures, 'The demo is incomplete');
}

/** Makes the demo workspace by living through its last weeks on the real server code. */
export async function seedDemo(options: Parameters<typeof hostServer>[0]) {
  const host = await hostServer(options);
  try {
    host.clock.set(Date.now() - WORKSPACE_AGE);
    await runSeeds(createDemo(host, await recreateDemoWorkspace(host)));
  } finally {
    await host.stop();
  }
}
