import type { CallableList } from '@/domain/core/callable';

export const eventCallables = {} as const satisfies CallableList;
