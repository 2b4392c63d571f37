// The emulator answers a query that has no index, and Firestore refuses it.

import { isIndexed } from '../support/indexes';

const DAY = '2030-01-15';
const ZONE = 'America/New_York';

/** Every way to pick one value for each key. */
function combinations(choices) {
  return Object.entries(choices).reduce(
    (picks, [key, values]) =>
      picks.flatMap((pick) => values.map((value) => ({ ...pick, [key]: value }))),
    [{}],
  );
}

const eachOf = (values) => values.map((value) => [value]);
const AN_ID = [['id']];

/** For each function that makes a query, the arguments that give each of its shapes. */
const SAMPLES = {
  activeEnrollmentsQuery: AN_ID,
  callsQuery: eachOf(['all', 'missed', 'voicemails']),
  contactsQuery: eachOf(
    combinations({ search: ['', 'maya'], stage: [null, 'lead'], tag: [null, 'vip'] }),
  ),
  doorQuery: AN_ID,
  enrollmentsQuery: [['id', 'active']],
  eventSequencesQuery: AN_ID,
  firstCallQuery: [[DAY, ZONE]],
  formLinksQuery: AN_ID,
  guestSearchQuery: [['id', 'maya']],
  guestsQuery: [['id', 'registered']],
  inboxQuery: eachOf(
    combinations({
      assigneeId: [undefined, 'id'],
      channel: [null, 'sms'],
      onlyUnread: [false, true],
    }),
  ),
  liveEventsQuery: eachOf(combinations({ isPast: [false, true] })),
  longestQueuedQuery: AN_ID,
  ownTemplatesQuery: [['email']],
  pageDaysQuery: [['id', DAY]],
  pageSourcesQuery: AN_ID,
  pageVersionsQuery: AN_ID,
  paymentLinksQuery: eachOf([null, 'paid']),
  salesCallsQuery: [[DAY, 7, ZONE]],
  sequenceStatsQuery: AN_ID,
  socialPostsQuery: eachOf([undefined, 'facebook']),
  stoppedByReplyQuery: AN_ID,
  submissionsQuery: AN_ID,
  tasksQuery: eachOf(combinations({ assigneeId: [null, 'id'], done: [false, true] })),
  threadQuery: AN_ID,
  timelineActivitiesQuery: AN_ID,
  timelineMessagesQuery: AN_ID,
};

const QUERIES = Object.values(import.meta.glob('../../domain/*/queries.ts', { eager: true }))
  .flatMap((module) => Object.entries(module))
  .filter(([name, value]) => name.endsWith('Query') || value.orderBy);

test.each(QUERIES)('%s has its index', (name, query) => {
  const shapes =
    typeof query === 'function' ? SAMPLES[name]?.map((sample) => query(...sample)) : [query];

  expect(shapes, `Add ${name} to SAMPLES`).toBeDefined();
  expect(shapes.filter((shape) => !isIndexed(shape))).toEqual([]);
});

test.each([
  ['another filter', [['subject', '==', 'Hi']], ['createdAt', 'desc']],
  ['the other direction', [['contactId', '==', 'id']], ['createdAt', 'asc']],
  ['an exempt field', [], ['body', 'asc']],
])('a list of messages by %s is found to have no index', (_what, where, orderBy) => {
  expect(isIndexed({ collection: 'messages', where, orderBy })).toBe(false);
});
