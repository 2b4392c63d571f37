import { formPage, publishPage } from '@/dev/server/pages';
import type { ImageFormat, PageContent, Picture } from '@/domain/pages/types';
import { storedImages } from '@/functions/src/pages/images';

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
export async function addImage(
  business: Business,
  id: string,
  bytes: Partial<Record<ImageFormat, Buffer>> = { jpeg: Buffer.from('jpeg bytes') },
): Promise<Picture> {
  const picture = { id, width: 800, height: 600 };
  const images = storedImages(await business.tenant());
  await images.doc(id).set({ ...picture, ...bytes });
  return picture;
}
