import ICAL from 'ical.js';

import { startDeployment } from '@/dev/server/deployment';
import { publishEvent, registrationPage, saveEvent } from '@/dev/server/events';
import { publishSequence } from '@/dev/server/sequences';
import { DAY } from '@/domain/core/time';
import type { EventContent } from '@/domain/events/types';
import type { FormBlock } from '@/domain/pages/types';
import type { EventTriggerKind } from '@/domain/sequences/types';
import { runEventChores } from '@/functions/src/events/chores/run';
import { ticketUrlOf } from '@/functions/src/events/ticketLinks';

import { email } from './sequences';
import type { World } from './world';

export const emailOf = (name: string) => `${name.toLowerCase()}@example.com`;

/** Reads a calendar file with a parser that shares no code with the library that wrote it. */
export function parseCalendar(text: string) {
  const calendar = new ICAL.Component(ICAL.parse(text));
  const entry = new ICAL.Event(calendar.getFirstSubcomponent('vevent') ?? undefined);
  return {
    method: calendar.getFirstPropertyValue('method'),
    status: entry.component.getFirstPropertyValue('status'),
    uid: entry.uid,
    sequence: entry.sequence,
    summary: entry.summary,
    location: entry.location,
    start: entry.startDate.toJSDate().toISOString(),
    end: entry.endDate.toJSDate().toISOString(),
  };
}

const worlds: World[] = [];

/** For `afterAll`. Event tests run side by side, and then `onTestFinished` cannot tell them apart. */
export async function stopEvents() {
  await Promise.all(worlds.splice(0).map((world) => world.stop()));
}

/** A world with one published event, "Open day", a week ahead. Guests go by their first names. */
export async function startEvent(details: Partial<EventContent> = {}, form?: Partial<FormBlock>) {
  const world = await startDeployment();
  worlds.push(world);
  if (details.startAt) world.clock.set(details.startAt - 7 * DAY);
  const business = await world.createBusiness();
  const event = await publishEvent(business, details, form && registrationPage('Open day', form));
  const { eventId } = event;

  const signUp = (name: string, fields: Record<string, string> = {}) =>
    world.postForm(event.url, { name, email: emailOf(name), ...fields });

  async function guest(name: string) {
    const [found] = await business.list('registrations', { eventId, email: emailOf(name) });
    if (!found) throw new Error(`${name} has no registration`);
    return found;
  }

  const ticketOf = async (name: string) =>
    ticketUrlOf(await business.tenant(), (await guest(name)).id);

  async function runChoresAt(time: number) {
    world.clock.set(time);
    await runEventChores(world.server);
  }

  return {
    ...event,
    world,
    business,
    signUp,
    guest,
    ticketOf,
    async signUpInOrder(...names: string[]) {
      for (const name of names) await signUp(name);
    },
    cancel: async (name: string) => world.postForm(`${await ticketOf(name)}/cancel`),
    statusOf: async (name: string) => (await guest(name)).status,
    counts: async () => (await business.get('liveEvents', eventId)).counts,
    pageText: async () => (await world.fetch(event.url)).text(),
    subjectsTo: (name: string) => world.sentTo(emailOf(name)).map(({ subject }) => subject),
    /** Quicker than delivering, for a test that is not about sending. */
    async subjectsQueuedFor(name: string) {
      const messages = await business.list('messages', { address: emailOf(name) });
      return messages.map(({ subject }) => subject);
    },
    async scan(name: string, by = business.member) {
      const registrationId = (await guest(name)).id;
      return by.call('scanTicket', { eventId, registrationId, at: world.clock.now() });
    },
    async change(edits: Partial<EventContent>) {
      await saveEvent(business, eventId, edits);
      await business.owner.call('publishEvent', { eventId });
    },
    runChoresAt,
    async sendDueAt(time: number) {
      await runChoresAt(time);
      await world.deliver();
    },
    async calendarsOf(name: string) {
      await world.deliver();
      return world
        .sentTo(emailOf(name))
        .flatMap(({ attachments }) =>
          attachments.filter(({ filename }) => filename === 'event.ics'),
        )
        .map(({ content }) => parseCalendar(content));
    },
  };
}

export type TestEvent = Awaited<ReturnType<typeof startEvent>>;

export function addFollowUp(
  { business, eventId }: TestEvent,
  kind: EventTriggerKind,
  subject: string,
) {
  const steps = [email('a', 0, { subject })];
  return publishSequence(business, { steps, triggers: [{ kind, eventId }] });
}
