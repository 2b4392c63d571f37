import { Router, type Request } from 'express';
import type { Timestamp } from 'firebase-admin/firestore';

import { Refusal } from '@/domain/core/refusal';
import { MINUTE } from '@/domain/core/time';
import { renderLoginEnd, renderPageChooser, type PageChoice } from '@/site/social/facebookLogin';

import { expiryAt } from '../core/changes';
import { doc, privateCollection, readData } from '../core/documents';
import { sendPage } from '../core/http';
import type { Caller, Server, Tenant } from '../core/server';
import { findTenant } from '../core/tenants';
import { idFrom, isSameSecret, sign } from '../core/tokens';
import type { ManagedPage } from '../providers/meta/login';
import { facebookPages, metaOf } from './access';
import { connectFacebookPage, PAGE_TAKEN } from './connections';

const PATH = '/o/facebook';
const LOGIN_LIFE = 30 * MINUTE;
const EXPIRED = 'This Facebook login has expired. Start again from Settings › Channels in Tendril';

/** Bridges Facebook's redirect and the choice of a page, since a code works only once. */
interface Login {
  userToken: string;
  expireAt: Timestamp;
}

const redirectUri = ({ settings }: Server) => `${settings.publicUrl}${PATH}`;

export async function startFacebookLogin(caller: Caller) {
  const claims = [caller.workspace.id, caller.member.id, String(caller.now() + LOGIN_LIFE)];
  const state = [...claims, sign(caller, PATH, ...claims)].join('.');
  return { url: metaOf(caller).login.dialogUrl(redirectUri(caller), state) };
}

/** The workspace whose Owner started this login, as long as they still are its Owner. */
async function tenantOf(server: Server, { query }: Request): Promise<Tenant> {
  const [workspaceId = '', uid = '', until = '', signature = ''] = String(query.state).split('.');
  const isOurs = isSameSecret(signature, sign(server, PATH, workspaceId, uid, until));
  const tenant = isOurs && server.now() < Number(until) && (await findTenant(server, workspaceId));
  const member = tenant && (await readData(doc(tenant, 'members', uid)));
  if (member && member.status === 'active' && member.role === 'owner') return tenant;
  throw new Refusal('permission-denied', EXPIRED);
}

// Only the browser that logged in knows the code. So an Owner who talks someone else into opening
// the dialog gets no say in which of that person's pages is connected, if any.
function loginDoc(tenant: Tenant, { query }: Request) {
  return privateCollection<Login>(tenant, 'facebookLogins').doc(idFrom(String(query.code)));
}

async function logIn(tenant: Tenant, request: Request, code: string): Promise<string> {
  const ref = loginDoc(tenant, request);
  const earlier = await readData(ref);
  if (earlier) return earlier.userToken;
  const userToken = await metaOf(tenant).login.userTokenFor(redirectUri(tenant), code);
  await ref.set({ userToken, expireAt: expiryAt(tenant.now() + LOGIN_LIFE) });
  return userToken;
}

async function toChoice(tenant: Tenant, page: ManagedPage): Promise<PageChoice> {
  const holder = await readData(facebookPages(tenant).doc(page.externalId));
  const isTaken = holder !== null && holder.workspaceId !== tenant.workspace.id;
  const linked = page.instagram
    ? `With ${page.instagram.name} on Instagram`
    : 'No Instagram account';
  return { id: page.externalId, name: page.name, note: isTaken ? PAGE_TAKEN : linked, isTaken };
}

async function offerPages(tenant: Tenant, request: Request) {
  const { code } = request.query;
  if (typeof code !== 'string') {
    return renderLoginEnd('Nothing was connected', 'The Facebook login was not finished.');
  }
  const pages = await metaOf(tenant).login.listPages(await logIn(tenant, request, code));
  if (pages.length === 0) {
    const advice = 'Log in as someone who manages your page, and select it when Facebook asks.';
    return renderLoginEnd('Facebook shared no page', advice);
  }
  const choices = await Promise.all(pages.map((page) => toChoice(tenant, page)));
  return renderPageChooser({ workspaceName: tenant.workspace.name, choices });
}

async function takeChoice(tenant: Tenant, request: Request) {
  const pageId: unknown = request.body?.pageId;
  const ref = loginDoc(tenant, request);
  const login = await readData(ref);
  if (login) {
    const pages = await metaOf(tenant).login.listPages(login.userToken);
    const page = pages.find(({ externalId }) => externalId === pageId);
    if (!page) throw new Refusal('invalid-argument', 'Go back and choose one of your pages');
    await connectFacebookPage(tenant, page);
    await ref.delete();
  }
  // A second tap finds the login spent, and the page connected by the first.
  const [account, instagram] = await Promise.all([
    readData(doc(tenant, 'socialAccounts', 'facebook')),
    readData(doc(tenant, 'socialAccounts', 'instagram')),
  ]);
  if (account?.status !== 'connected' || account.externalId !== pageId) {
    throw new Refusal('permission-denied', EXPIRED);
  }
  const text = 'Its Messenger conversations now reach your Inbox, and its posts show under Social.';
  const advice =
    'To add Instagram, link a professional account to this page on Facebook, then connect again.';
  return renderLoginEnd(`${account.name} is connected`, instagram ? text : `${text} ${advice}`);
}

export function facebookLoginRoutes(server: Server) {
  return Router()
    .get(PATH, async (request, response) => {
      sendPage(response, await offerPages(await tenantOf(server, request), request));
    })
    .post(PATH, async (request, response) => {
      sendPage(response, await takeChoice(await tenantOf(server, request), request));
    });
}
