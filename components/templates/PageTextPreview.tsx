import { useMemo } from 'react';

import { PagePreview } from '@/components/pages/PagePreview';
import { newBlock } from '@/domain/pages/blocks';
import { BLANK_PAGE } from '@/domain/pages/templates';
import type { CopyTemplate } from '@/domain/templates/types';

export function PageTextPreview({ template: { name, body } }: { template: CopyTemplate }) {
  const content = useMemo(
    () => ({
      ...BLANK_PAGE,
      blocks: [newBlock('heading', { title: name }), newBlock('text', { text: body })],
    }),
    [name, body],
  );
  return <PagePreview content={content} event={null} />;
}
