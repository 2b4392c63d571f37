import { Router, type RequestHandler } from 'express';

import { Refusal } from '@/domain/core/refusal';
import type { Instant } from '@/domain/core/time';
import type { ImageFormat, Picture } from '@/domain/pages/types';

import { docIn, privateCollection, readData } from '../core/documents';
import type { Server, Tenant } from '../core/server';
import { findTenantBySlug } from '../core/tenants';

/** Its bytes are in the field that is named for their format. */
interface StoredImage extends Picture, Partial<Record<ImageFormat, Buffer>> {
  /** When a sweep first found that nothing shows it. */
  unusedSince?: Instant | null;
}

export function storedImages(tenant: Tenant) {
  return privateCollection<StoredImage>(tenant, 'images');
}

export function readImage(tenant: Tenant, imageId: string): Promise<StoredImage | null> {
  return readData(docIn(storedImages(tenant), imageId));
}

function serveImages(
  server: Server,
  format: ImageFormat,
): RequestHandler<Record<'workspace' | 'imageId', string>> {
  return async ({ params }, response) => {
    const tenant = await findTenantBySlug(server, params.workspace);
    const bytes = tenant && (await readImage(tenant, params.imageId))?.[format];
    if (!bytes) throw new Refusal('not-found', 'There is no image at this address');
    response.set('Cache-Control', 'public, max-age=31536000, immutable');
    response.type(format).send(bytes);
  };
}

export function imageRoutes(server: Server) {
  return Router()
    .get('/i/:workspace/:imageId.jpg', serveImages(server, 'jpeg'))
    .get('/i/:workspace/:imageId.png', serveImages(server, 'png'));
}
