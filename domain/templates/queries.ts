import type { ListQuery } from '@/domain/core/listQuery';

import type { CopyKind } from './types';

export function ownTemplatesQuery(kind: CopyKind): ListQuery<'templates'> {
  return { collection: 'templates', where: [['kind', '==', kind]], orderBy: ['updatedAt', 'desc'] };
}
