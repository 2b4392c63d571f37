import { parseWebLink } from '@/domain/core/link';
import { Refusal } from '@/domain/core/refusal';
import { formOf, showsEvent } from '@/domain/pages/blocks';
import { readEntry } from '@/domain/pages/entry';
import { tidySource } from '@/domain/pages/results';
import { renderPage, renderThanks } from '@/site/pages/page';
import { HIDDEN_INPUTS } from '@/site/pages/scene';

import { sendPage } from '../core/http';
import type { Tenant } from '../core/server';
import { signUpForEvent } from '../events/eventPage';
import { queryOf, readPostedFields } from './fields';
import { recordSignUp, type SignUp } from './signUps';
import { sceneOf, sourceOf, versionSeen, type Visit } from './visits';

async function accept(tenant: Tenant, signUp: SignUp) {
  if (showsEvent(signUp.version.content)) return signUpForEvent(tenant, signUp);
  await recordSignUp(tenant, signUp);
  return 'recorded';
}

function nextUrlOf(pageUrl: string, { form, version }: SignUp, isWaiting: boolean): string {
  const thanksUrl = `${pageUrl}/thanks?version=${version.number}`;
  if (isWaiting) return `${thanksUrl}&waiting=yes`;
  return (form.ending === 'redirect' && parseWebLink(form.redirectUrl)) || thanksUrl;
}

/** A good post is answered with a redirect, so that reloading what follows submits nothing. */
export async function takeForm(visit: Visit) {
  const { tenant, request, response, url } = visit;
  const typed = await readPostedFields(request);
  const version = await versionSeen(visit, typed[HIDDEN_INPUTS.version]);
  const form = formOf(version.content);
  if (!form) throw new Refusal('not-found', 'This page has no form');

  const { entry, errors } = readEntry(form, typed, tenant.workspace);
  const trafficSource = tidySource(typed[HIDDEN_INPUTS.source] ?? sourceOf(visit) ?? '');
  const signUp = { version, form, entry, trafficSource };

  async function showAgain(status: number) {
    const formState = { version: version.number, trafficSource, typed, errors };
    sendPage(response, renderPage({ ...(await sceneOf(tenant, version)), formState }), status);
  }

  // Autofill can spring the trap as well as a bot, so the form comes back with the trap empty.
  if (typed[HIDDEN_INPUTS.trap]) errors[HIDDEN_INPUTS.trap] = 'Please send this once more.';
  if (Object.keys(errors).length > 0) return showAgain(422);
  const outcome = await accept(tenant, signUp);
  if (outcome === 'refused') return showAgain(409);
  response.redirect(303, nextUrlOf(url, signUp, outcome === 'waiting'));
}

export async function showThanks(visit: Visit) {
  const query = queryOf(visit.request);
  const scene = await sceneOf(visit.tenant, await versionSeen(visit, query.version));
  sendPage(visit.response, renderThanks(scene, Boolean(scene.event && query.waiting)));
}
