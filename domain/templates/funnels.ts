import { PAGE_TEMPLATES } from '@/domain/pages/templates';
import type { PageContent } from '@/domain/pages/types';
import { newSequence, newStep } from '@/domain/sequences/content';
import type { Goal, SequenceContent } from '@/domain/sequences/types';

import { EMAILS } from './emails';
import { TEXTS } from './texts';

/** A page, and the sequence that its form starts. */
export interface Funnel {
  id: string;
  name: string;
  summary: string;
  page: PageContent;
  sequence: SequenceContent;
}

/** Each message goes this many days after the one before. One with a subject is an email. */
type Plan = [days: number, message: { subject: string; body: string }][];

const BECAME_CUSTOMER: Goal = { kind: 'stage', stage: 'customer' };

function followUp(title: string, goals: Goal[], plan: Plan): SequenceContent {
  const steps = plan.map(([days, { subject, body }], index) =>
    newStep({
      id: `step-${index + 1}`,
      channel: subject ? 'email' : 'sms',
      delay: { amount: days, unit: 'days' },
      subject,
      body,
    }),
  );
  return newSequence({ title, steps, goals: [BECAME_CUSTOMER, ...goals] });
}

export const FUNNELS: Funnel[] = [
  {
    id: 'consultation',
    name: 'Book consultations',
    summary: 'Offer a free first conversation, and follow up until it is on the calendar.',
    page: PAGE_TEMPLATES.consultation.content,
    sequence: followUp(
      'Consultation follow-up',
      [{ kind: 'bookedCall' }],
      [
        [0, EMAILS.consultation],
        [1, TEXTS.findTime],
        [2, EMAILS.howWeWork],
        [4, EMAILS.lastCheckIn],
      ],
    ),
  },
  {
    id: 'quote',
    name: 'Win quote requests',
    summary: 'Collect the details of a job, and be the first to answer.',
    page: PAGE_TEMPLATES.quote.content,
    sequence: followUp(
      'Quote follow-up',
      [{ kind: 'bookedCall' }, { kind: 'paid' }],
      [
        [0, EMAILS.quoteReceived],
        [1, TEXTS.findTime],
        [2, EMAILS.threeQuestions],
        [5, EMAILS.lastCheckIn],
      ],
    ),
  },
  {
    id: 'guide',
    name: 'Give away a guide',
    summary: 'Trade something useful for an email address, then start a conversation.',
    page: PAGE_TEMPLATES.guide.content,
    sequence: followUp(
      'Guide follow-up',
      [{ kind: 'bookedCall' }],
      [
        [0, EMAILS.guide],
        [3, EMAILS.threeQuestions],
        [4, EMAILS.howWeWork],
      ],
    ),
  },
  {
    id: 'offer',
    name: 'Run an offer',
    summary: 'Let newcomers claim a discount, and remind them to use it.',
    page: PAGE_TEMPLATES.offer.content,
    sequence: followUp(
      'Offer follow-up',
      [{ kind: 'paid' }],
      [
        [0, EMAILS.offerClaimed],
        [2, TEXTS.offerReminder],
        [4, EMAILS.lastCheckIn],
      ],
    ),
  },
  {
    id: 'waitingList',
    name: 'Build a waitlist',
    summary: 'Gather interest before a launch, and keep it warm.',
    page: PAGE_TEMPLATES.waitingList.content,
    sequence: followUp(
      'Waitlist welcome',
      [],
      [
        [0, EMAILS.waitingList],
        [7, EMAILS.referral],
      ],
    ),
  },
];
