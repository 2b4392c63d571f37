import type { CallableList } from '@/domain/core/callable';

export const templateCallables = {} as const satisfies CallableList;
