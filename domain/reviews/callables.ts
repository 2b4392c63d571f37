import type { CallableList } from '@/domain/core/callable';

export const reviewCallables = {} as const satisfies CallableList;
