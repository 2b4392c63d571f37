import { randomInt } from 'node:crypto';

import { Router } from 'express';
import type { Timestamp } from 'firebase-admin/firestore';

import { Refusal } from '@/domain/core/refusal';
import { DAY, SECOND } from '@/domain/core/time';
import { isOutbound } from '@/domain/messages/types';
import { LINK_TOKEN_LENGTH } from '@/domain/sequences/stepText';

import { atomically, expiryAt, type Changes } from '../core/changes';
import { collectionAt, doc, docIn, readData, readExisting, type Ref } from '../core/documents';
import { isFromPerson } from '../core/http';
import { logFailure } from '../core/log';
import type { Server, Tenant } from '../core/server';
import { findTenant } from '../core/tenants';
import { moveCounts } from './stats';

/** The links of one message. A short link is its token and the place of an address in `urls`. */
interface ShortLinks {
  workspaceId: string;
  messageId: string;
  urls: string[];
  isClicked: boolean;
  expireAt: Timestamp;
}

// Letters and digits only, since a phone may leave other signs out of a link.
const ALPHABET = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789';
const LINK_LIFE = 2 * 365 * DAY;
// A mail filter opens links as the email arrives, often under a browser's name.
const FASTEST_READER = 3 * SECOND;

function shortLinks(server: Server) {
  return collectionAt<ShortLinks>(server, 'shortLinks');
}

export function newLinkToken(): string {
  const letter = () => ALPHABET.charAt(randomInt(ALPHABET.length));
  return Array.from({ length: LINK_TOKEN_LENGTH }, letter).join('');
}

export function stageShortLinks(
  tenant: Tenant,
  changes: Changes,
  { token, ...links }: { token: string; messageId: string; urls: string[] },
) {
  if (links.urls.length === 0) return;
  changes.create(shortLinks(tenant).doc(token), {
    ...links,
    workspaceId: tenant.workspace.id,
    isClicked: false,
    expireAt: expiryAt(tenant.now() + LINK_LIFE),
  });
}

function countClick(tenant: Tenant, ref: Ref<ShortLinks>) {
  return atomically(tenant, async (changes) => {
    const seen = await readExisting(ref, 'link');
    if (seen.data().isClicked) return;
    const message = await readData(doc(tenant, 'messages', seen.data().messageId));
    if (!message || !isOutbound(message) || message.origin.kind !== 'step') return;
    const { channel, sentAt, origin } = message;
    const readingTime = channel === 'email' ? FASTEST_READER : 0;
    if (sentAt === null || tenant.now() < sentAt + readingTime) return;

    changes.updateSeen(seen, { isClicked: true });
    moveCounts(tenant, changes, origin.sequenceId, {
      before: [],
      after: [`step:${origin.stepId}:clicked`],
    });
  });
}

export function shortLinkRoutes(server: Server) {
  return Router().get('/l/:code', async (request, response) => {
    const { code } = request.params;
    const ref = docIn(shortLinks(server), code.slice(0, LINK_TOKEN_LENGTH));
    const links = await readData(ref);
    const url = links?.urls.find((_, index) => code === `${ref.id}${index}`);
    const tenant = links && (await findTenant(server, links.workspaceId));
    if (!url || !tenant) throw new Refusal('not-found', 'This link is incomplete or has expired');

    if (isFromPerson(request)) {
      await countClick(tenant, ref).catch((error) => logFailure('A click was not counted', error));
    }
    response.set('Cache-Control', 'no-store').redirect(url);
  });
}
