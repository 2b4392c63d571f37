import { Router } from 'express';

import { Refusal } from '@/domain/core/refusal';
import { isJoiningTime } from '@/domain/events/attendance';
import { mayCancel, mayJoin } from '@/domain/events/registration';
import { holdsSeat, isOn } from '@/domain/events/seats';
import type { Registration } from '@/domain/events/types';
import { pageUrlOf } from '@/domain/pages/address';
import { businessOf } from '@/site/business';
import { renderCancelQuestion, renderTicket, type Ticket } from '@/site/events/ticket';

import { doc, readData } from '../core/documents';
import { sendPage } from '../core/http';
import type { Server, Tenant } from '../core/server';
import { findTenantBySlug } from '../core/tenants';
import { isSameSecret } from '../core/tokens';
import { checkIn } from './attendance';
import { calendarFileFor } from './calendarFile';
import { cancelRegistration } from './cancelRegistration';
import { inLine } from './records';
import { ticketSignature, ticketUrlOf } from './ticketLinks';

const PATH = '/t/:slug/:id/:signature';
const SEE_OTHER = 303;

async function openTicket(server: Server, link: { slug: string; id: string; signature: string }) {
  const isOurs = isSameSecret(link.signature, ticketSignature(server, link.slug, link.id));
  const tenant = isOurs ? await findTenantBySlug(server, link.slug) : null;
  const registration = tenant && (await readData(doc(tenant, 'registrations', link.id)));
  const event = registration && (await readData(doc(tenant, 'liveEvents', registration.eventId)));
  if (!event) throw new Refusal('not-found', 'This ticket link is incomplete or out of date');
  const ticket: Ticket = {
    business: businessOf(tenant.workspace, tenant.settings.publicUrl),
    event,
    registration,
    url: ticketUrlOf(tenant, registration.id),
    now: tenant.now(),
  };
  return { tenant, ticket };
}

async function countAhead(tenant: Tenant, { eventId, status, place }: Registration) {
  if (status !== 'waiting') return 0;
  return (await inLine(tenant, eventId, ['waiting']).endBefore(place).count().get()).data().count;
}

/** Where someone who cancelled can change their mind. */
async function findWayBack(tenant: Tenant, { event, registration, now }: Ticket) {
  if (registration.status !== 'cancelled' || !isOn(event, now)) return null;
  const page = await readData(doc(tenant, 'pages', event.id));
  if (!page?.live?.isPublished) return null;
  return pageUrlOf(tenant.settings.publicUrl, tenant.workspace.slug, page.live.slug);
}

/** A guest's personal pages. Mail scanners open every link, so only a POST changes anything. */
export function ticketRoutes(server: Server) {
  const router = Router();

  router.get(PATH, async ({ params }, response) => {
    const { tenant, ticket } = await openTicket(server, params);
    const aheadInLine = await countAhead(tenant, ticket.registration);
    const signUpUrl = await findWayBack(tenant, ticket);
    sendPage(response, renderTicket(ticket, { aheadInLine, signUpUrl }));
  });

  router.get(`${PATH}/event.ics`, async ({ params }, response) => {
    const { tenant, ticket } = await openTicket(server, params);
    const { event, registration, url } = ticket;
    if (event.cancelledAt !== null || !holdsSeat(registration.status)) {
      return response.redirect(SEE_OTHER, url);
    }
    const { content } = calendarFileFor(tenant, event, registration, 'PUBLISH');
    response.set('Cache-Control', 'private, no-cache').attachment('event.ics').send(content);
  });

  router.get(`${PATH}/cancel`, async ({ params }, response) => {
    const { ticket } = await openTicket(server, params);
    if (mayCancel(ticket)) sendPage(response, renderCancelQuestion(ticket));
    else response.redirect(SEE_OTHER, ticket.url);
  });

  router.post(`${PATH}/cancel`, async ({ params }, response) => {
    const { tenant, ticket } = await openTicket(server, params);
    const { registration, url } = ticket;
    if (mayCancel(ticket)) await cancelRegistration(tenant, registration, 'Their own choice');
    response.redirect(SEE_OTHER, url);
  });

  router.post(`${PATH}/join`, async ({ params }, response) => {
    const { tenant, ticket } = await openTicket(server, params);
    const { event, registration, url, now } = ticket;
    if (!mayJoin(ticket) || !event.joinUrl) return response.redirect(SEE_OTHER, url);
    if (isJoiningTime(event, now)) await checkIn(tenant, registration.id, 'Joined online');
    response.redirect(SEE_OTHER, event.joinUrl);
  });

  return router;
}
