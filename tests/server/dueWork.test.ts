import { onTestFinished } from 'vitest';

import { writeAll } from '@/dev/bench/harness/fill';
import { MINUTE } from '@/domain/core/time';
import { drainDue, JOB_CONCURRENCY } from '@/functions/src/core/dueWork';

import { startWorld } from '../support/world';

/** The busy workspace comes first in the order in which the workspaces are served. */
async function startWithBacklog(size) {
  const world = await startWorld();
  const [busyId, quietId] = [
    (await world.createBusiness()).id,
    (await world.createBusiness()).id,
  ].sort();
  const chore = (workspaceId, dueAt) => [
    world.server.db.collection(`workspaces/${workspaceId}/chores`).doc(),
    { workspaceId, status: 'open', dueAt },
  ];
  await writeAll(world.server, [
    ...Array.from({ length: size }, () => chore(busyId, 1)),
    chore(quietId, 2),
  ]);
  const handled = [];
  const drain = (afterEach = () => {}) =>
    drainDue(world.server, {
      collection: 'chores',
      status: 'open',
      dueField: 'dueAt',
      handle: async (tenant, due) => {
        handled.push(tenant.workspace.id);
        await due.ref.delete();
        afterEach();
      },
    });
  return { quietId, handled, drain };
}

/** Returns a function that makes a minute pass on the stopwatch that limits a run. */
function takeOverStopwatch() {
  const now = vi.spyOn(performance, 'now').mockReturnValue(performance.now());
  onTestFinished(() => now.mockRestore());
  return () => now.mockReturnValue(performance.now() + MINUTE);
}

test("one workspace's backlog delays another's work by a page at most", async () => {
  const { quietId, handled, drain } = await startWithBacklog(320);

  await drain();

  expect(handled).toHaveLength(321);
  expect(handled.indexOf(quietId)).toBe(250);
});

test('a run that is out of time starts no more work', async () => {
  const { handled, drain } = await startWithBacklog(3 * JOB_CONCURRENCY);

  await drain(takeOverStopwatch());

  expect(handled).toHaveLength(JOB_CONCURRENCY);
});

test('after a workspace has used up a run, the next run starts with another', async () => {
  const { quietId, handled, drain } = await startWithBacklog(3 * JOB_CONCURRENCY);
  const passMinute = takeOverStopwatch();
  await drain(passMinute);

  await drain(passMinute);

  expect(handled[JOB_CONCURRENCY]).toBe(quietId);
});
