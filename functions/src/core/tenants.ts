import { LRUCache } from 'lru-cache';

import { isId } from '@/domain/core/fields';
import type { Workspace } from '@/domain/workspaces/types';

import { collectionAt, readData } from './documents';
import type { Server, Tenant } from './server';

/** A top-level document that leads from something public, such as a slug, to its workspace. */
export interface Signpost {
  workspaceId: string;
}

export function workspaces(server: Server) {
  return collectionAt<Workspace>(server, 'workspaces');
}

export function workspaceDoc(tenant: Tenant) {
  return workspaces(tenant).doc(tenant.workspace.id);
}

export function workspaceSlugs(server: Server) {
  return collectionAt<Signpost>(server, 'workspaceSlugs');
}

export function businessNumbers(server: Server) {
  return collectionAt<Signpost>(server, 'businessNumbers');
}

export async function findTenant(server: Server, workspaceId: string): Promise<Tenant | null> {
  const workspace = isId(workspaceId) ? await readData(workspaces(server).doc(workspaceId)) : null;
  return workspace && { ...server, workspace };
}

// A slug never changes hands, even after its workspace is deleted, so this cannot go stale.
const workspaceIdsByUrl = new LRUCache<string, string>({ max: 5000 });

export async function findWorkspaceId(server: Server, slug: string): Promise<string | null> {
  if (!isId(slug)) return null;
  const ref = workspaceSlugs(server).doc(slug.toLowerCase());
  const url = `${server.settings.publicUrl}/${ref.id}`;
  const workspaceId = workspaceIdsByUrl.get(url) ?? (await readData(ref))?.workspaceId;
  if (!workspaceId) return null;
  workspaceIdsByUrl.set(url, workspaceId);
  return workspaceId;
}

export async function findTenantBySlug(server: Server, slug: string): Promise<Tenant | null> {
  const workspaceId = await findWorkspaceId(server, slug);
  return workspaceId ? findTenant(server, workspaceId) : null;
}

export async function findTenantByNumber(server: Server, e164: string): Promise<Tenant | null> {
  const signpost = await readData(businessNumbers(server).doc(e164));
  return signpost && findTenant(server, signpost.workspaceId);
}
