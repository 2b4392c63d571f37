import { SocialAccountScreen } from '@/app/social/SocialAccountScreen';
import { SocialPostFormScreen } from '@/app/social/SocialPostFormScreen';
import { SocialScreen } from '@/app/social/SocialScreen';
import { YouTubeFormScreen } from '@/app/social/YouTubeFormScreen';

import type { NavigationArea } from '../area';

export const socialNavigation = {
  lists: { social: SocialScreen },
  screens: {
    SocialAccountDetail: { component: SocialAccountScreen },
    SocialPostForm: { component: SocialPostFormScreen },
    YouTubeForm: { component: YouTubeFormScreen },
  },
} satisfies NavigationArea;
