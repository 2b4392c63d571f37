import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

import type { Server } from './server';

/** 96 random bits, short enough for a text and safe as a document id or in a mail address. */
export function newToken(): string {
  return randomBytes(12).toString('hex');
}

/** A document id that is always the same for the same cause, so that a repeat creates nothing. */
export function idFrom(...cause: (string | number)[]): string {
  return createHash('sha256').update(JSON.stringify(cause)).digest('hex').slice(0, 32);
}

/** Proves that we made a link. Start `parts` with the link's purpose. */
export function sign({ settings }: Server, ...parts: string[]): string {
  const hmac = createHmac('sha256', settings.signingKey).update(JSON.stringify(parts));
  return hmac.digest('hex').slice(0, 32);
}

export function isSameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(idFrom(given)), Buffer.from(idFrom(expected)));
}
