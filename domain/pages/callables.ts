import type { CallableList } from '@/domain/core/callable';

export const pageCallables = {} as const satisfies CallableList;
