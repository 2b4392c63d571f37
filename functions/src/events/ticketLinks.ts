import type { Server, Tenant } from '../core/server';
import { sign } from '../core/tokens';

// 96 bits: unguessable, and still short enough for a text.
const SIGNATURE_LENGTH = 24;

export function ticketSignature(server: Server, slug: string, registrationId: string): string {
  return sign(server, 'ticket', slug, registrationId).slice(0, SIGNATURE_LENGTH);
}

/** A guest's personal link. It needs no read, so it can be made before the registration is. */
export function ticketUrlOf(tenant: Tenant, registrationId: string): string {
  const { slug } = tenant.workspace;
  const signature = ticketSignature(tenant, slug, registrationId);
  return `${tenant.settings.publicUrl}/t/${slug}/${registrationId}/${signature}`;
}
