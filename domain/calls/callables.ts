import type { CallableList } from '@/domain/core/callable';

export const callCallables = {} as const satisfies CallableList;
