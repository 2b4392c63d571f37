import { DAY, HOUR, MINUTE, type Instant } from '@/domain/core/time';
import type { Submission } from '@/domain/pages/types';
import { idFrom } from '@/functions/src/core/tokens';
import { runDueEnrollments } from '@/functions/src/sequences/scheduler';

import { PHONE_BROWSER } from '../server/pages';
import { publishSequence, saveSequence, signal } from '../server/sequences';
import type { Demo } from './core/demo';
import { WELCOME_PAGE_ID } from './pages';
import { GUIDE_SERIES, QUOTE_FOLLOW_UP, SPRING_UPKEEP, WELCOME } from './sequencesContent';

type Happening = [at: Instant, happen: () => Promise<unknown>];
type Reaction = (demo: Demo, lead: Submission & { email: string }) => Promise<unknown>;

const DAYS_LIVE = 28;

const SEQUENCES_BY_PAGE = {
  'guide-page': GUIDE_SERIES,
  'quote-page': QUOTE_FOLLOW_UP,
  [WELCOME_PAGE_ID]: WELCOME,
};

const click: Reaction = async (demo, { email }) => {
  const [link] = /\S+\/l\/\w+/.exec(demo.lastSentTo(email).text) ?? [];
  if (link) await demo.fetch(link, { headers: PHONE_BROWSER });
};

const reply =
  (text: string, answer: string): Reaction =>
  async (demo, { email, contactId }) => {
    await demo.receiveEmail({
      from: email,
      subject: `Re: ${demo.lastSentTo(email).subject}`,
      text,
    });
    await demo.owner.call('markConversationRead', { contactId });
    demo.clock.advance(12 * MINUTE);
    await demo.owner.call('sendMessage', {
      messageId: idFrom('answer', contactId),
      contactId,
      channel: 'email',
      subject: '',
      body: answer,
    });
  };

const PROMPT_REPLIES: Record<string, Reaction> = {
  'guide-page': reply(
    'Love the guide! Would ferns do well on a north-facing stoop?',
    'They would. Try Christmas fern: it stays green all winter.',
  ),
  'quote-page': reply(
    'The patio is about 12 by 15 feet. We hope to use it by May.',
    'May is doable. We can come and measure any weekday morning.',
  ),
  [WELCOME_PAGE_ID]: reply(
    'Thanks for the quick answer! Could we talk it through on Saturday morning?',
    'Saturday works. Talk to you at 10!',
  ),
};

const replyPromptly: Reaction = async (demo, lead) => PROMPT_REPLIES[lead.pageId]?.(demo, lead);

const hireUs: Reaction = (demo, { contactId }) =>
  demo.owner.call('setContactStage', { contactId, stage: 'customer' });

const unsubscribe: Reaction = (demo, { email }) =>
  demo.postForm(demo.lastSentTo(email).headers['list-unsubscribe']?.slice(1, -1) ?? '');

/** What a page's leads do, in turn, and how long after signing up. */
const REACTIONS: [after: number, reaction: Reaction][] = [
  [20 * MINUTE, click],
  [3 * HOUR, replyPromptly],
  [4 * DAY + HOUR, click],
  [2 * DAY, hireUs],
  [45 * MINUTE, click],
  [
    DAY + 18 * HOUR,
    reply(
      'Sorry for the slow reply. We are away until next week, but yes please.',
      'No rush. Write when you are back, and enjoy the trip!',
    ),
  ],
  [2 * HOUR, unsubscribe],
];

/** So recent that their text is still to come. */
const NEWCOMERS = [
  {
    hoursAgo: 19,
    name: 'Miles Okonkwo',
    email: 'miles.okonkwo@example.com',
    phone: '332 555 0181',
  },
  {
    hoursAgo: 5,
    name: 'Tessa Lindgren',
    email: 'tessa.lindgren@example.com',
    phone: '332 555 0182',
  },
];

function happeningsOf(demo: Demo, lead: Submission, index: number): Happening[] {
  const { pageId, contactId, createdAt, textConsent, email } = lead;
  const allowsTexts = textConsent?.isGiven ?? true;
  const signUp = () => signal(demo, contactId, { kind: 'formSubmitted', pageId, allowsTexts });
  const [after = 0, react] = REACTIONS[index % REACTIONS.length] ?? [];
  return [
    [createdAt, signUp],
    [createdAt + after, async () => email && react?.(demo, { ...lead, email })],
  ];
}

/** The pages' sign-ups live through the sequences that their forms start. */
export async function seedSequences(demo: Demo) {
  await saveSequence({ ...demo, owner: demo.member }, SPRING_UPKEEP, 'spring-upkeep');
  const happenings = Array.from({ length: DAYS_LIVE }, (_, daysAgo): Happening => {
    return [demo.day(-daysAgo, '17:30'), () => runDueEnrollments(demo.server)];
  });

  await demo.goTo(demo.day(-DAYS_LIVE));
  for (const [pageId, content] of Object.entries(SEQUENCES_BY_PAGE)) {
    demo.clock.advance(MINUTE);
    await demo.owner.call('linkForm', { pageId, sequenceId: await publishSequence(demo, content) });
    const leads = (await demo.list('submissions', { pageId }))
      .filter(({ createdAt }) => createdAt > demo.clock.now())
      .sort((a, b) => a.createdAt - b.createdAt);
    happenings.push(...leads.flatMap((lead, index) => happeningsOf(demo, lead, index)));
  }

  for (const { hoursAgo, ...fields } of NEWCOMERS) {
    const signUp = () => demo.postForm(`/${demo.slug}/welcome`, { ...fields, smsConsent: 'on' });
    happenings.push([demo.today - hoursAgo * HOUR, signUp]);
  }

  for (const [at, happen] of happenings.sort(([a], [b]) => a - b)) {
    if (at > demo.today) break;
    await demo.goTo(at);
    await happen();
  }
}
