import type { CallableList } from '@/domain/core/callable';

export const teamCallables = {} as const satisfies CallableList;
