import { slugify } from '@/domain/core/text';

import { useAction } from './core/useAction';
import { useEnvironment } from './core/useEnvironment';

/** Fetches a CSV and offers it in the share sheet, as a file named after `title`. */
export function useCsvExport(title: string, fetchCsv: () => Promise<string>) {
  const { device } = useEnvironment();
  return useAction(async () => {
    const name = `${slugify(title) || 'export'}.csv`;
    await device.shareFile({ name, mimeType: 'text/csv', content: await fetchCsv() });
  });
}
