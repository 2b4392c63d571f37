import type { PillProps } from '@/components/ui';
import type { PageStatus } from '@/domain/pages/status';

export const STATUS_PILLS: Record<PageStatus, PillProps> = {
  draft: { label: 'Draft', tone: 'grey' },
  published: { label: 'Published', tone: 'green' },
  edited: { label: 'Published', tone: 'green' },
  unpublished: { label: 'Unpublished', tone: 'amber' },
};
