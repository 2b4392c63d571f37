import { formPage, publishPage } from '@/dev/server/pages';
import type { PageContent, Picture } from '@/domain/pages/types';

import { startWorld, type Business } from './world';

export const ANN = { name: 'Ann Lee', email: 'ann@example.com' };

/** A world with one business and one published page. */
export async function startWithPage(content: PageContent = formPage(), country = 'US') {
  const world = await startWorld();
  const business = await world.createBusiness({ country });
  const { pageId, url } = await publishPage(business, content);
  return {
    world,
    business,
    pageId,
    url,
    submit: (fields: Record<string, string> = {}) => world.postForm(url, { ...ANN, ...fields }),
    republish: (changes: Partial<PageContent>) =>
      publishPage(business, { ...content, ...changes }, pageId),
    html: async () => (await world.fetch(url)).text(),
  };
}

/** Stores an image as the app does. */
export async function addImage(business: Business, jpeg: Buffer): Promise<Picture> {
  const picture = { id: 'photo', width: 800, height: 600 };
  const { db } = await business.tenant();
  await db.doc(`workspaces/${business.id}/images/${picture.id}`).set({ ...picture, jpeg });
  return picture;
}
