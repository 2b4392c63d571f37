import { randomUUID } from 'node:crypto';

import { slugify } from '@/domain/core/text';
import { HOUR, MINUTE } from '@/domain/core/time';
import { inputNameOf } from '@/domain/pages/entry';
import { atomically } from '@/functions/src/core/changes';
import { stageTallies } from '@/functions/src/pages/tallies';

import { publishEvent, registrationPage, saveEvent, type PublishedEvent } from '../server/events';
import { savePage } from '../server/pages';
import { publishSequence } from '../server/sequences';
import type { Demo } from './core/demo';
import {
  LIGHT_QUESTION,
  MISSED_YOU_STEP,
  PRUNING_GUESTS,
  PRUNING_MORNING,
  SEED_SWAP,
  TERRARIUM_GUESTS,
  TERRARIUM_WORKSHOP,
  THANK_YOU_STEP,
  WEBINAR,
  WEBINAR_GUESTS,
} from './eventsContent';

const SOURCES = ['instagram.com', 'newsletter', 'instagram.com', 'qr', ''];
const VIEWS_PER_SIGN_UP = [7, 4, 3, 2, 5, 3];
const FREE_WEBINAR_SEATS = 25;

function hoursOn(demo: Demo, day: number, from: string, until: string) {
  return { startAt: demo.day(day, from), endAt: demo.day(day, until) };
}

/** Guests sign up over the days from `firstDay`. Those who are contacts already are recognised. */
async function gatherGuests(demo: Demo, event: PublishedEvent, firstDay: number, names: string[]) {
  const tenant = await demo.tenant();
  const answers = LIGHT_QUESTION.options.split('\n');
  for (const [index, name] of names.entries()) {
    const source = SOURCES[index % SOURCES.length] ?? '';
    const views = VIEWS_PER_SIGN_UP[index % VIEWS_PER_SIGN_UP.length];
    await demo.goTo(demo.day(firstDay + Math.floor(index * 0.75), `1${index}:${10 + index * 5}`));
    await atomically(tenant, (changes) =>
      stageTallies(tenant, changes, { pageId: event.eventId, source: source || null }, { views }),
    );
    const response = await demo.postForm(event.url, {
      name,
      source,
      email: `${slugify(name).replace('-', '.')}@example.com`,
      [inputNameOf(LIGHT_QUESTION)]: answers[index % answers.length] ?? '',
    });
    if (response.status !== 303) throw new Error(`${name} could not register: ${response.status}`);
  }
}

async function addFollowUps(demo: Demo, events: PublishedEvent[]) {
  await publishSequence(demo, {
    title: 'Thanks for coming',
    steps: [THANK_YOU_STEP],
    triggers: events.map(({ eventId }) => ({ kind: 'attended', eventId })),
  });
  await publishSequence(demo, {
    title: 'Sorry we missed you',
    steps: [MISSED_YOU_STEP],
    triggers: events.map(({ eventId }) => ({ kind: 'didNotAttend', eventId })),
  });
}

/** The first guest cancels, the last two stay away, and the others come. */
async function holdEvent(demo: Demo, { eventId, startAt, endAt }: PublishedEvent) {
  const guests = await demo.list('registrations', { eventId });
  await demo.goTo(startAt - 20 * HOUR);
  for (const { id } of guests.slice(0, 1))
    await demo.member.call('cancelGuest', { registrationId: id });
  for (const [index, { id }] of guests.slice(1, -2).entries()) {
    const at = startAt + (index * 4 - 10) * MINUTE;
    await demo.goTo(at);
    await demo.member.call('scanTicket', { eventId, registrationId: id, at });
  }
  await demo.goTo(endAt + 3 * HOUR);
  await demo.owner.call('finishAttendance', { eventId });
  await demo.runMinuteJobs();
}

export async function seedEvents(demo: Demo) {
  const past = await publishEvent(demo, {
    ...PRUNING_MORNING,
    ...hoursOn(demo, -12, '10:00', '12:00'),
  });
  const full = await publishEvent(
    demo,
    { ...TERRARIUM_WORKSHOP, ...hoursOn(demo, 4, '18:30', '20:30') },
    registrationPage(TERRARIUM_WORKSHOP.title, { questions: [LIGHT_QUESTION] }),
  );
  const webinar = await publishEvent(
    demo,
    {
      ...WEBINAR,
      ...hoursOn(demo, 12, '19:00', '20:00'),
      capacity: WEBINAR_GUESTS.length + FREE_WEBINAR_SEATS,
    },
    { ...registrationPage(WEBINAR.title), slug: 'webinar' },
  );
  await addFollowUps(demo, [past, full, webinar]);

  await gatherGuests(demo, past, -24, PRUNING_GUESTS);
  await holdEvent(demo, past);
  await gatherGuests(demo, full, -10, TERRARIUM_GUESTS);
  await gatherGuests(demo, webinar, -4, WEBINAR_GUESTS);

  const draftId = randomUUID();
  await saveEvent(demo, draftId, { ...SEED_SWAP, ...hoursOn(demo, 30, '11:00', '14:00') });
  await savePage(demo, registrationPage(SEED_SWAP.title), draftId);
}
