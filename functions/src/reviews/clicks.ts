import { Router } from 'express';

import { isId } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';
import type { ReviewRequest } from '@/domain/reviews/types';
import { businessOf } from '@/site/business';
import { renderNotice } from '@/site/notice';

import { logActivity } from '../contacts/activities';
import { atomically, type Changes } from '../core/changes';
import { collection, type Found } from '../core/documents';
import { isFromPerson, sendPage } from '../core/http';
import type { Server, Tenant } from '../core/server';
import { findTenantBySlug } from '../core/tenants';

const UNKNOWN_LINK = 'This review link is incomplete or out of date';

export function personalReviewUrl({ settings, workspace }: Tenant, token: string): string {
  return `${settings.publicUrl}/r/${workspace.slug}/${token}`;
}

async function readRequest(tenant: Tenant, token: string) {
  const withToken = collection(tenant, 'reviewRequests').where('token', '==', token);
  const [seen] = (await withToken.limit(1).get()).docs;
  if (!seen) throw new Refusal('not-found', UNKNOWN_LINK);
  return seen;
}

function recordFirstClick(tenant: Tenant, changes: Changes, seen: Found<ReviewRequest>) {
  const { id, contactId, clickedAt } = seen.data();
  if (clickedAt !== null) return;
  changes.updateSeen(seen, { clickedAt: tenant.now() });
  logActivity(tenant, changes, {
    contactId,
    kind: 'review',
    title: 'Clicked the review link',
    targetId: id,
  });
}

function renderNotCollecting({ workspace, settings }: Tenant) {
  return renderNotice({
    business: businessOf(workspace, settings.publicUrl),
    title: 'Thank you for thinking of us',
    text: `${workspace.name} is not collecting reviews right now.`,
  });
}

export function reviewLinkRoutes(server: Server) {
  return Router().get('/r/:slug/:token', async (request, response) => {
    const { slug, token } = request.params;
    const tenant = isId(token) ? await findTenantBySlug(server, slug) : null;
    if (!tenant) throw new Refusal('not-found', UNKNOWN_LINK);

    await atomically(tenant, async (changes) => {
      const seen = await readRequest(tenant, token);
      if (isFromPerson(request)) recordFirstClick(tenant, changes, seen);
    });
    const { reviewUrl } = tenant.workspace;
    if (!reviewUrl) return sendPage(response, renderNotCollecting(tenant));
    response.set('Cache-Control', 'no-store').redirect(reviewUrl);
  });
}
