import type { CallableList } from '@/domain/core/callable';

export const taskCallables = {} as const satisfies CallableList;
