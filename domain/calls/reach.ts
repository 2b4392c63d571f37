import { NO_BUSINESS_NUMBER } from '@/domain/messages/reachability';
import { whyOutOfReach } from '@/domain/workspaces/reach';
import type { Workspace } from '@/domain/workspaces/types';

export const NO_FORWARDING_PHONE =
  'You have no forwarding phone yet. The Owner adds it in Settings › Team';

/** Why the business number may not ring this phone, or null if it may. */
export function whyNotCallable(phone: string, workspace: Workspace): string | null {
  if (!workspace.centralNumber) return NO_BUSINESS_NUMBER;
  if (phone === workspace.centralNumber) return 'This is your own business number';
  return whyOutOfReach(phone, workspace.limits);
}
