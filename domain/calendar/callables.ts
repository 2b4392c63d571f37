import type { CallableList } from '@/domain/core/callable';

export const calendarCallables = {} as const satisfies CallableList;
