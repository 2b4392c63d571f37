import { newStep } from '@/domain/sequences/content';
import type { Delay, SequenceContent } from '@/domain/sequences/types';

import { WELCOME_PAGE_ID } from './pages';

const days = (amount: number): Delay => ({ amount, unit: 'days' });

export const WELCOME: Partial<SequenceContent> = {
  title: 'Welcome new leads',
  steps: [
    newStep({
      id: 'welcome',
      channel: 'email',
      subject: 'Welcome, {{first_name|neighbor}}!',
      body: "Hi {{first_name|there}},\n\nThank you for getting in touch. Every garden of ours starts with a talk about yours, and that first call is free.\n\nJust reply with a day or two that work for you, and I'll find us a time.\n\n{{sender}}\n{{business}}",
    }),
    newStep({
      id: 'nudge',
      channel: 'sms',
      delay: days(1),
      body: 'Hi {{first_name|there}}, Alex at Willow & Fern here. Would a weekday or a Saturday work better for your free call? Reply STOP to opt out.',
    }),
  ],
};

export const QUOTE_FOLLOW_UP: Partial<SequenceContent> = {
  title: 'Quote follow-up',
  goals: [{ kind: 'bookedCall' }, { kind: 'stage', stage: 'customer' }],
  steps: [
    newStep({
      id: 'received',
      channel: 'email',
      subject: 'We have your quote request',
      body: 'Hi {{first_name|there}},\n\nThank you for telling us about your project. Could you reply with two or three photos of the space? With those, I can send you a first figure within two days.\n\n{{sender}}',
    }),
    newStep({
      id: 'photos',
      channel: 'sms',
      delay: days(2),
      body: 'Hi {{first_name|there}}, you can also text your garden photos to this number. Alex at Willow & Fern. Reply STOP to opt out.',
    }),
    newStep({
      id: 'call',
      channel: 'task',
      delay: days(7),
      body: 'Call {{name|this lead}} about their quote',
      onlyIf: { kind: 'stage', stage: 'lead', has: true },
    }),
  ],
};

export const GUIDE_SERIES: Partial<SequenceContent> = {
  title: 'Tips after the guide',
  goals: [{ kind: 'stage', stage: 'qualified' }],
  steps: [
    newStep({
      id: 'light',
      channel: 'email',
      subject: 'Start with the light, {{first_name|neighbor}}',
      body: 'Hi {{first_name|there}},\n\nBefore you buy a single plant, take a photo of your space at nine, noon and four. Where the sun falls decides nearly everything else.\n\nRather have us take a look?\n\nBook a free visit: {{page_link}}\n\n{{sender}}',
      pageId: WELCOME_PAGE_ID,
    }),
    newStep({
      id: 'soil',
      channel: 'email',
      delay: days(3),
      subject: 'The ten-minute soil test',
      body: "Hi {{first_name|there}},\n\nDig a hole a foot deep and fill it with water. If it's still standing the next morning, plant in raised beds and save yourself a season of heartbreak.\n\nWe test the soil on every first visit.\n\nBook a free visit: {{page_link}}\n\n{{sender}}",
      pageId: WELCOME_PAGE_ID,
    }),
    newStep({
      id: 'offer',
      channel: 'email',
      delay: days(4),
      subject: 'Shall we walk your garden together?',
      body: 'Hi {{first_name|there}},\n\nOur spring calendar is filling up. A visit takes half an hour, costs nothing, and leaves you with three ideas to keep.\n\nChoose a day: {{page_link}}\n\n{{sender}}',
      pageId: WELCOME_PAGE_ID,
    }),
  ],
};

export const SPRING_UPKEEP: Partial<SequenceContent> = {
  title: 'Spring upkeep offer',
  triggers: [{ kind: 'tag', tag: 'upkeep' }],
  goals: [{ kind: 'paid' }],
  steps: [
    newStep({
      id: 'offer',
      channel: 'email',
      subject: 'Shall we wake your garden up?',
      body: 'Hi {{first_name|there}},\n\nWe are booking spring clean-ups: pruning, fresh mulch and a feed, all in one morning. Reply with a week that works for you.\n\n{{sender}}',
    }),
    newStep({
      id: 'call',
      channel: 'task',
      delay: days(4),
      body: 'Offer {{name|this customer}} the first spring slot',
      onlyIf: { kind: 'tag', tag: 'vip', has: true },
    }),
  ],
};
