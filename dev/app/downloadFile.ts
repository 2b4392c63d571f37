import type { SharedFile } from '@/services/device';

/** A browser's nearest thing to the share sheet. */
export async function downloadFile({ name, mimeType, content }: SharedFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
