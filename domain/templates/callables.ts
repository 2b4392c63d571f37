import { object } from 'yup';

import { returns, type CallableList } from '@/domain/core/callable';
import { idField } from '@/domain/core/fields';

export const templateCallables = {
  /** Gives the caller a funnel's page and sequence, as linked drafts under these ids. */
  copyFunnel: {
    access: 'member',
    input: object({ funnelId: idField(), pageId: idField(), sequenceId: idField() }),
    output: returns(),
  },
} as const satisfies CallableList;
