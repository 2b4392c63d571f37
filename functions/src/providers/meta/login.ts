import { object, string } from 'yup';

import type { Profile } from '@/domain/social/types';

import { createGraph, type MetaConfig } from './graph';

const PERMISSIONS = [
  'business_management',
  'instagram_basic',
  'instagram_content_publish',
  'pages_manage_metadata',
  'pages_manage_posts',
  'pages_messaging',
  'pages_read_engagement',
  'pages_read_user_content',
  'pages_show_list',
];

const MAX_PAGES_OFFERED = 100;

const tokenSchema = object({ access_token: string().required() });

const pageSchema = object({
  id: string().required().matches(/^\d+$/),
  name: string().required(),
  access_token: string(),
  instagram_business_account: object({ id: string(), username: string() }),
});

type Identity = Pick<Profile, 'externalId' | 'name'>;

export interface ManagedPage extends Identity {
  token: string;
  instagram: Identity | null;
}

/** Facebook Login, done without an SDK so that the app secret and the tokens stay on the server. */
export function createLogin(config: MetaConfig) {
  const graph = createGraph('Facebook', config);

  async function exchange(grant: Record<string, string>) {
    const query = { client_id: config.appId, client_secret: config.appSecret, ...grant };
    const call = { path: 'oauth/access_token', token: null, query };
    return (await graph.ask(call, tokenSchema)).access_token;
  }

  return {
    dialogUrl: (redirectUri: string, state: string) =>
      `${config.dialogUrl}?${new URLSearchParams({
        client_id: config.appId,
        redirect_uri: redirectUri,
        state,
        scope: PERMISSIONS.join(','),
        // Without this, a permission that was once declined is never asked for again.
        auth_type: 'rerequest',
      })}`,

    /** A long-lived user token, since only the page tokens that come of one do not expire. */
    async userTokenFor(redirectUri: string, code: string) {
      const shortLived = await exchange({ redirect_uri: redirectUri, code });
      return exchange({ grant_type: 'fb_exchange_token', fb_exchange_token: shortLived });
    },

    async listPages(userToken: string): Promise<ManagedPage[]> {
      const query = { fields: 'id,name,access_token,instagram_business_account{id,username}' };
      const call = { path: 'me/accounts', token: userToken, query };
      const pages = await graph.list(call, pageSchema, MAX_PAGES_OFFERED);
      return pages.flatMap(
        ({ id, name, access_token: token, instagram_business_account: linked }) => {
          const instagram = linked.id
            ? { externalId: linked.id, name: linked.username ? `@${linked.username}` : name }
            : null;
          return token ? { externalId: id, name, token, instagram } : [];
        },
      );
    },
  };
}
