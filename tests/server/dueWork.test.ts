import { writeAll } from '@/dev/bench/harness/fill';
import { drainDue } from '@/functions/src/core/dueWork';

import { startWorld } from '../support/world';

test("one workspace's backlog delays another's work by a page at most", async () => {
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
    ...Array.from({ length: 320 }, () => chore(busyId, 1)),
    chore(quietId, 2),
  ]);
  const handled = [];

  await drainDue(world.server, {
    collection: 'chores',
    status: 'open',
    dueField: 'dueAt',
    handle: async (tenant, due) => {
      handled.push(tenant.workspace.id);
      await due.ref.delete();
    },
  });

  expect(handled).toHaveLength(321);
  expect(handled.indexOf(quietId)).toBe(250);
});
