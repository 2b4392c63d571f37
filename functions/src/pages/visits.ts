import type { Request, RequestHandler, Response } from 'express';

import { Refusal } from '@/domain/core/refusal';
import { pageUrlOf } from '@/domain/pages/address';
import { showsEvent } from '@/domain/pages/blocks';
import { trafficSourceOf } from '@/domain/pages/results';
import { versionIdOf } from '@/domain/pages/status';
import type { PageVersion, PublishedPage } from '@/domain/pages/types';
import type { Scene } from '@/site/pages/scene';

import { collectionAt, doc, docIn, readData } from '../core/documents';
import type { Server, Tenant } from '../core/server';
import { findTenant, findWorkspaceId } from '../core/tenants';
import { readEventView } from '../events/eventPage';
import { queryOf } from './fields';

type PageParams = Record<'workspace' | 'slug', string>;

/** A request that has found its published page. */
export interface Visit {
  tenant: Tenant;
  current: PageVersion;
  url: string;
  request: Request;
  response: Response;
}

function noSuchPage() {
  return new Refusal('not-found', 'This page has been taken down, or its address is mistyped');
}

/** The workspace and the page are read in one round trip. */
async function findAddress(server: Server, params: PageParams) {
  const workspaceId = await findWorkspaceId(server, params.workspace);
  if (!workspaceId) throw noSuchPage();
  const addresses = collectionAt<PublishedPage>(server, `workspaces/${workspaceId}/publishedPages`);
  const ref = docIn(addresses, params.slug.toLowerCase());
  const [tenant, address] = await Promise.all([findTenant(server, workspaceId), readData(ref)]);
  if (!tenant || !address) throw noSuchPage();
  return { tenant, address };
}

/** Finds the page that a request is for, or else answers with a redirect or "Page not found". */
export function atPage(
  server: Server,
  handle: (visit: Visit) => Promise<void>,
): RequestHandler<PageParams> {
  return async (request, response) => {
    const { tenant, address } = await findAddress(server, request.params);
    const url = pageUrlOf(server.settings.publicUrl, tenant.workspace.slug, address.slug);
    if (address.version)
      return handle({ tenant, current: address.version, url, request, response });
    if (address.id === address.slug) throw noSuchPage();

    // Not to be cached, since a page may take the old slug back. A 308 keeps a post a post.
    const { search } = new URL(request.url, url);
    response.set('Cache-Control', 'no-store');
    response.redirect(request.method === 'POST' ? 308 : 301, url + search);
  };
}

/** The version with this number, which the visitor had open, or else the current one. */
export async function versionSeen({ tenant, current }: Visit, typedNumber = '') {
  const number = Number(typedNumber);
  if (!Number.isInteger(number) || number < 1 || number >= current.number) return current;
  const ref = doc(tenant, 'pageVersions', versionIdOf(current.pageId, number));
  return (await readData(ref)) ?? current;
}

export async function sceneOf(tenant: Tenant, { pageId, content }: PageVersion): Promise<Scene> {
  const event = showsEvent(content) ? await readEventView(tenant, pageId) : null;
  if (showsEvent(content) && !event) throw noSuchPage();
  return { content, event, workspace: tenant.workspace, publicUrl: tenant.settings.publicUrl };
}

export function sourceOf({ tenant, request }: Visit): string | null {
  const { publicUrl } = tenant.settings;
  const referrer = request.get('referer') ?? '';
  return trafficSourceOf({ query: queryOf(request), referrer, publicUrl });
}
