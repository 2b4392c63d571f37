import { DAY, type Instant } from '@/domain/core/time';

import type { Invite } from './types';

export const INVITE_DAYS = 14;

export function expiryOf({ createdAt }: Invite): Instant {
  return createdAt + INVITE_DAYS * DAY;
}
