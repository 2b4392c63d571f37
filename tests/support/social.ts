import { connectPage } from '@/dev/standIns/meta/browser';

import { startWorld } from './world';

export const PAGE = 'Acme Gardens';

/** A business whose Facebook page and Instagram account are connected. */
export async function startWithPage() {
  const world = await startWorld();
  const business = await world.createBusiness({ number: false });
  await connectPage(business.owner, PAGE);
  const { meta, faults } = world.standIns;
  return { world, business, meta, faults, page: meta.page(PAGE) };
}
