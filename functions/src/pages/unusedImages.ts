import { DAY, HOUR } from '@/domain/core/time';

import { atomically } from '../core/changes';
import { collection, pagesOf } from '../core/documents';
import { logFailure } from '../core/log';
import type { Server, Tenant } from '../core/server';
import { workspaces } from '../core/tenants';
import { storedImages } from './images';

const SWEEP_INTERVAL = 7 * DAY;
// Long enough for an undo, for a tablet that is offline, and for emails that show an old logo.
const TIME_UNTIL_ERASED = 50 * DAY;
// The documents that a commit deletes count towards its limit of 10 MiB.
const IMAGES_AT_ONCE = 10;
const HOLDERS = ['pages', 'pageVersions', 'events', 'liveEvents', 'socialPosts'] as const;

/** A draft can have any shape, so every `id` inside a document is taken for a picture's. */
function idsIn(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => (key === 'id' ? [inner] : idsIn(inner)));
}

async function readIdsInUse(tenant: Tenant) {
  const ids = new Set<unknown>([tenant.workspace.brand.logoImageId]);
  for (const name of HOLDERS) {
    for await (const page of pagesOf(collection(tenant, name))) {
      for (const id of page.flatMap((found) => idsIn(found.data()))) ids.add(id);
    }
  }
  return ids;
}

async function sweepImages(tenant: Tenant) {
  const now = tenant.now();
  const inUse = await readIdsInUse(tenant);
  for await (const page of pagesOf(storedImages(tenant).select('unusedSince'), IMAGES_AT_ONCE)) {
    await atomically(tenant, (changes) => {
      for (const image of page) {
        const { unusedSince } = image.data();
        if (inUse.has(image.id)) {
          if (unusedSince) changes.update(image.ref, { unusedSince: null });
        } else if (!unusedSince) {
          changes.update(image.ref, { unusedSince: now });
        } else if (now - unusedSince >= TIME_UNTIL_ERASED) {
          changes.delete(image.ref);
        }
      }
    });
  }
}

/** Sweeps each workspace once a week, in the hour in which it was created. */
export async function eraseUnusedImages(server: Server) {
  const now = server.now();
  for await (const page of pagesOf(workspaces(server))) {
    for (const workspace of page.map((found) => found.data())) {
      if ((now - workspace.createdAt) % SWEEP_INTERVAL >= HOUR) continue;
      await sweepImages({ ...server, workspace }).catch((error: unknown) =>
        logFailure(`Could not sweep the images of ${workspace.id}`, error),
      );
    }
  }
}
