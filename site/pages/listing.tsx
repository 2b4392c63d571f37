/** @jsxImportSource preact */
import { truncate } from '@/domain/core/text';
import { pageUrlOf } from '@/domain/pages/address';
import { plainTextOf } from '@/domain/pages/blocks';
import type { PageContent } from '@/domain/pages/types';

import { urlOfPicture } from './parts';
import type { Scene } from './scene';

const MAX_SNIPPET_LENGTH = 160;

/** What search results and social previews show: what the business chose, or else the page's own. */
export function listingOf({
  content,
  event,
}: Pick<Scene, 'content' | 'event'>): PageContent['listing'] {
  const { listing, blocks } = content;
  const headline = blocks.find((block) => block.type === 'hero' || block.type === 'heading');
  const opening = blocks.find((block) => block.type === 'hero' || block.type === 'text');
  const [picture] = blocks.flatMap((block) => ('picture' in block && block.picture) || []);
  const snippet = plainTextOf(event?.description || opening?.text || '');
  return {
    title: listing.title || event?.title || headline?.title || content.title,
    description: listing.description || truncate(snippet, MAX_SNIPPET_LENGTH),
    picture: listing.picture ?? event?.cover ?? picture ?? null,
  };
}

export function ListingTags({ scene }: { scene: Scene }) {
  const { publicUrl, workspace, content } = scene;
  const { title, description, picture } = listingOf(scene);
  const url = pageUrlOf(publicUrl, workspace.slug, content.slug);
  return (
    <>
      <link rel="canonical" href={url} />
      <meta property="og:type" content="website" />
      <meta property="og:url" content={url} />
      <meta property="og:site_name" content={workspace.name} />
      <meta property="og:title" content={title} />
      {description && <meta name="description" content={description} />}
      {description && <meta property="og:description" content={description} />}
      {picture && <meta property="og:image" content={urlOfPicture(scene, picture)} />}
      <meta name="twitter:card" content={picture ? 'summary_large_image' : 'summary'} />
    </>
  );
}
