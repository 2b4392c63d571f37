import type { CallableList } from '@/domain/core/callable';

export const socialCallables = {} as const satisfies CallableList;
