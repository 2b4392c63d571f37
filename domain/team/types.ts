import type { Instant } from '@/domain/core/time';
import type { Role } from '@/domain/workspaces/types';

/** Keyed by the member's uid, and read only by that member and the Owner. */
export interface ForwardingPhone {
  id: string;
  phone: string;
}

/** An invitation, one for each address. Answering or withdrawing it deletes it. */
export interface Invite {
  id: string;
  workspaceId: string;
  /** In lower case. */
  email: string;
  role: Role;
  inviterId: string;
  inviterName: string;
  createdAt: Instant;
}

/** All that the invited person learns of a workspace before joining it. */
export interface ReceivedInvite extends Pick<Invite, 'workspaceId' | 'role' | 'inviterName'> {
  workspaceName: string;
}

export interface TeamCollections {
  forwardingPhones: ForwardingPhone;
  invites: Invite;
}
