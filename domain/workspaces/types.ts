import type { Instant } from '@/domain/core/time';

export interface Brand {
  /** As `#rrggbb`. */
  color: string;
  logoImageId: string | null;
}

/** Set by the operator, who pays for what a workspace sends. */
export interface SendingLimits {
  dailyEmails: number;
  dailyTexts: number;
  /** The countries that the workspace may text and call. */
  countries: string[];
}

export interface Workspace {
  id: string;
  name: string;
  /** The first part of every public page's path. It never changes. */
  slug: string;
  timezone: string;
  currency: string;
  country: string;
  postalAddress: string;
  centralNumber: string | null;
  /** Who emails come from, when that is not the business's name. */
  senderName: string;
  /** The unguessable part of the address at which the workspace receives email. */
  mailboxToken: string;
  reviewUrl: string | null;
  privacyUrl: string | null;
  brand: Brand;
  limits: SendingLimits;
  createdAt: Instant;
}

export const ROLES = ['owner', 'member'] as const;
export type Role = (typeof ROLES)[number];
export const ROLE_LABELS: Record<Role, string> = { owner: 'Owner', member: 'Member' };

/** Keyed by the person's uid. */
export interface Member {
  id: string;
  userId: string;
  displayName: string;
  email: string;
  role: Role;
  onDuty: boolean;
  /** Whether to email them when one of their conversations turns unread. */
  replyAlerts: boolean;
  status: 'active' | 'removed';
  createdAt: Instant;
}

/** `users/{uid}`: which workspace a signed-in person works in. */
export interface Account {
  workspaceId: string | null;
}

export interface ChannelStates {
  /** Where public pages, images and links are served. */
  publicUrl: string;
  /** Null when the deployment has no mail server. `inboxAddress` is null if it reads no mail. */
  email: { fromAddress: string; inboxAddress: string | null } | null;
  hasTelephony: boolean;
  sentToday: { email: number; sms: number };
}

export const DEFAULT_BRAND: Brand = { color: '#346556', logoImageId: null };
export const MAX_DISPLAY_NAME_LENGTH = 80;

export function senderNameOf(workspace: Pick<Workspace, 'name' | 'senderName'>): string {
  return workspace.senderName || workspace.name;
}
