import { Router, type Response } from 'express';

import { Refusal } from '@/domain/core/refusal';
import { businessOf } from '@/site/business';
import { renderUnsubscribePage } from '@/site/unsubscribe';

import { atomically } from '../../core/changes';
import { sendPage } from '../../core/http';
import type { Server, Tenant } from '../../core/server';
import { findTenantBySlug } from '../../core/tenants';
import { isSameSecret, sign } from '../../core/tokens';
import { addressKey, readAddressByKey } from '../../intake/addresses';
import { recordOwnChoice } from '../../intake/optOuts';

const PATH = '/u/:slug/:key/:signature';

export function unsubscribeUrlOf(tenant: Tenant, email: string): string {
  const { slug } = tenant.workspace;
  const key = addressKey(tenant, 'email', email);
  return `${tenant.settings.publicUrl}/u/${slug}/${key}/${sign(tenant, 'unsubscribe', slug, key)}`;
}

async function openLink(server: Server, link: { slug: string; key: string; signature: string }) {
  const isOurs = isSameSecret(link.signature, sign(server, 'unsubscribe', link.slug, link.key));
  const tenant = isOurs ? await findTenantBySlug(server, link.slug) : null;
  if (!tenant) throw new Refusal('not-found', 'This unsubscribe link is incomplete or out of date');
  return tenant;
}

function showChoice(response: Response, { workspace, settings }: Tenant, isUnsubscribed: boolean) {
  const business = businessOf(workspace, settings.publicUrl);
  sendPage(response, renderUnsubscribePage(business, isUnsubscribed));
}

export function unsubscribeRoutes(server: Server) {
  const router = Router();

  // Mail scanners open every link, so opening this one only asks.
  router.get(PATH, async ({ params }, response) => {
    const tenant = await openLink(server, params);
    const { record } = await readAddressByKey(tenant, 'email', params.key);
    showChoice(response, tenant, record.optedOutBy !== null);
  });

  // A mail service's one-click post lands here too, and must not be redirected.
  router.post(PATH, async ({ params, body }, response) => {
    const tenant = await openLink(server, params);
    const isOut = body?.choice !== 'subscribe';
    await atomically(tenant, async (changes) => {
      const address = await readAddressByKey(tenant, 'email', params.key);
      await recordOwnChoice(tenant, changes, address, { isOut, at: tenant.now() });
    });
    showChoice(response, tenant, isOut);
  });

  return router;
}
