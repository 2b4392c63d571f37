import { useState } from 'react';

import type { PhotoFit } from '@/domain/pages/photos';
import type { ImageFormat, Picture } from '@/domain/pages/types';
import { askForPhotoAccess, pickPhoto, uploadPhoto } from '@/services/images';
import { imageUrlOf } from '@/site/business';

import { useAction } from './core/useAction';
import { useRequireOnline } from './core/useServer';
import { useConnection, useSession } from './core/useSession';
import { useDeployment } from './useDeployment';

/** Null with no image, and until the public address is known. */
export function useImageUrl(
  imageId: string | null | undefined,
  format?: ImageFormat,
): string | null {
  const { slug } = useSession().workspace;
  const publicUrl = useDeployment()?.publicUrl;
  return imageId && publicUrl ? imageUrlOf(publicUrl, slug, imageId, format) : null;
}

/** Asks for photo access, lets the person pick a photo, and uploads it shrunk to fit. */
export function usePhotoUpload(fit: PhotoFit, onUploaded: (picture: Picture) => void) {
  const connection = useConnection();
  const requireOnline = useRequireOnline();
  const [isRefused, setIsRefused] = useState(false);
  const choose = useAction(async () => {
    requireOnline();
    const isAllowed = await askForPhotoAccess();
    setIsRefused(!isAllowed);
    const photo = isAllowed ? await pickPhoto() : null;
    if (photo) onUploaded(await uploadPhoto(connection, photo, fit));
  });
  return { choose, isRefused };
}
