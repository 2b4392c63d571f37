import { onTestFinished } from 'vitest';

import { startDeployment, type Deployment } from '@/dev/server/deployment';
import type { Overrides } from '@/dev/server/host';

export type { Business } from '@/dev/server/business';
export type { Person } from '@/dev/server/person';
export type World = Deployment;

/** A deployment for the running test alone, cleared away when the test ends. */
export async function startWorld(overrides?: Overrides): Promise<World> {
  const world = await startDeployment(overrides);
  onTestFinished(world.stop);
  return world;
}
