import type { Contact } from '@/domain/contacts/types';
import type { Instant } from '@/domain/core/time';
import { whyAutomaticBlocked } from '@/domain/messages/reachability';
import type { Workspace } from '@/domain/workspaces/types';

import { hasTrait } from './enrollment';
import type { Step } from './types';
import { conditionLabel } from './wording';

/** Why this contact would not get the step, or null if they would. */
export function whySkipped(
  { channel, onlyIf }: Step,
  contact: Contact,
  workspace: Workspace,
  now: Instant,
): string | null {
  if (onlyIf && hasTrait(contact, onlyIf) !== onlyIf.has) return conditionLabel(onlyIf);
  return channel === 'task' ? null : whyAutomaticBlocked(channel, contact, workspace, now);
}
