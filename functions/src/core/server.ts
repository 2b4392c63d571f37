import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Instant } from '@/domain/core/time';
import type { Member, Workspace } from '@/domain/workspaces/types';

import type { Providers } from '../providers';

export interface Settings {
  /** Behind every link and QR code. No slash at its end. */
  publicUrl: string;
  /** Who may create a workspace: addresses, domains, or `*` for anyone. */
  workspaceCreators: string[];
  /** The limits that a new workspace starts with. */
  dailyEmails: number;
  dailyTexts: number;
  signingKey: string;
}

/** Everything that differs between production, development and a test. */
export interface Server {
  db: Firestore;
  auth: Auth;
  providers: Providers;
  settings: Settings;
  now: () => Instant;
}

/** The server at work for one workspace. */
export interface Tenant extends Server {
  workspace: Workspace;
}

/** A request from an active member. */
export interface Caller extends Tenant {
  member: Member;
}

export interface SignedInUser {
  uid: string;
  /** Verified by Google, and in lower case. */
  email: string;
  name: string;
}

/** A request from someone who is signed in but may have no workspace. */
export interface SignedInCaller extends Server {
  user: SignedInUser;
}
