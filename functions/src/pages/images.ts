import { Router } from 'express';

import { Refusal } from '@/domain/core/refusal';
import type { Picture } from '@/domain/pages/types';

import { docIn, privateCollection, readData } from '../core/documents';
import type { Server, Tenant } from '../core/server';
import { findTenantBySlug } from '../core/tenants';

interface StoredImage extends Picture {
  jpeg: Buffer;
}

export function readImage(tenant: Tenant, imageId: string): Promise<StoredImage | null> {
  return readData(docIn(privateCollection<StoredImage>(tenant, 'images'), imageId));
}

export function imageRoutes(server: Server) {
  return Router().get('/i/:workspace/:imageId.jpg', async ({ params }, response) => {
    const tenant = await findTenantBySlug(server, params.workspace);
    const image = tenant && (await readImage(tenant, params.imageId));
    if (!image) throw new Refusal('not-found', 'There is no image at this address');
    response.set('Cache-Control', 'public, max-age=31536000, immutable');
    response.type('jpeg').send(image.jpeg);
  });
}
