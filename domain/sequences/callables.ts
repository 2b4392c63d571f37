import type { CallableList } from '@/domain/core/callable';

export const sequenceCallables = {} as const satisfies CallableList;
