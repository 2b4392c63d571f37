import { createFacebook } from './facebook';
import type { MetaConfig } from './graph';
import { createInstagram } from './instagram';
import { createLogin } from './login';
import { createMessenger } from './messenger';
import { createWebhook } from './webhook';

export { metaConfigSchema } from './graph';

/** Messenger, Facebook and Instagram, through one Meta app. docs/social.md has its set-up. */
export function createMeta(config: MetaConfig) {
  return {
    login: createLogin(config),
    facebook: createFacebook(config),
    instagram: createInstagram(config),
    messenger: createMessenger(config),
    webhook: createWebhook(config),
  };
}
