import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { Network } from '@/domain/social/types';

interface NetworkLook {
  icon: IconName;
  tone: Tone;
  /** What the network calls an account, someone who follows it, and what it publishes. */
  account: string;
  follower: string;
  posts: string;
}

export const NETWORK_LOOKS: Record<Network, NetworkLook> = {
  facebook: {
    icon: 'logo-facebook',
    tone: 'blue',
    account: 'Facebook page',
    follower: 'follower',
    posts: 'posts',
  },
  instagram: {
    icon: 'logo-instagram',
    tone: 'amber',
    account: 'Instagram account',
    follower: 'follower',
    posts: 'posts',
  },
  youtube: {
    icon: 'logo-youtube',
    tone: 'red',
    account: 'YouTube channel',
    follower: 'subscriber',
    posts: 'videos',
  },
};

export const RECONNECT_PILL = { label: 'Reconnect', tone: 'red' } as const;
