import type { ImageFormat } from '@/domain/pages/types';
import type { Workspace } from '@/domain/workspaces/types';

/** What a public page or an email shows of the business behind it. */
export interface Business {
  name: string;
  color: string;
  logoUrl: string | null;
  postalAddress: string;
  privacyUrl: string | null;
}

export function imageUrlOf(
  publicUrl: string,
  workspaceSlug: string,
  imageId: string,
  format: ImageFormat = 'jpeg',
): string {
  return `${publicUrl}/i/${workspaceSlug}/${imageId}.${format === 'png' ? 'png' : 'jpg'}`;
}

export function businessOf(workspace: Workspace, publicUrl: string): Business {
  const { name, slug, brand, postalAddress, privacyUrl } = workspace;
  const logoUrl = brand.logoImageId && imageUrlOf(publicUrl, slug, brand.logoImageId, 'png');
  return { name, color: brand.color, logoUrl, postalAddress, privacyUrl };
}
