import type { CallableList } from '@/domain/core/callable';

export const paymentCallables = {} as const satisfies CallableList;
