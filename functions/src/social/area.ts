import { Router } from 'express';

import type { socialCallables } from '@/domain/social/callables';

import type { Area } from '../core/area';
import { connectYouTube, disconnectSocialAccount } from './connections';
import { facebookLoginRoutes, startFacebookLogin } from './facebookLogin';
import { drainMessengerBacklog, messengerHookRoutes } from './messengerHook';
import { discardSocialPost, publishSocialPost } from './publish';
import { syncDueAccounts, syncSocialAccounts } from './sync';

export const socialArea: Area<typeof socialCallables> = {
  handlers: {
    startFacebookLogin,
    connectYouTube,
    disconnectSocialAccount,
    syncSocialAccounts,
    publishSocialPost,
    discardSocialPost,
  },
  routes: (server) => Router().use(facebookLoginRoutes(server), messengerHookRoutes(server)),
  minuteJobs: [drainMessengerBacklog],
  hourlyJobs: [syncDueAccounts],
};
