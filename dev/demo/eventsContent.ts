import type { EventContent } from '@/domain/events/types';
import type { Question } from '@/domain/pages/types';
import { newStep } from '@/domain/sequences/content';

const STUDIO = 'Willow & Fern studio, 214 Linden Row, Brooklyn';

export const PRUNING_MORNING = {
  title: 'Pruning morning',
  description:
    'Bring your shears and learn where to cut, on real roses and fruit trees. Coffee is on us.',
  format: 'inPerson',
  venue: STUDIO,
  capacity: 12,
} satisfies Partial<EventContent>;

export const TERRARIUM_WORKSHOP = {
  title: 'Terrarium workshop',
  description:
    'Build a garden in a jar and **take it home**. We bring the glass, the moss and the ferns, and keep the table small so that everyone gets a hand.',
  format: 'inPerson',
  venue: STUDIO,
  capacity: 6,
  hasWaitlist: true,
} satisfies Partial<EventContent>;

export const WEBINAR = {
  title: 'Plan a small city garden',
  description: [
    'A free hour online for anyone with a yard, a roof or a balcony. You will leave knowing:',
    '- how to read the light that you really get\n- twelve plants that forgive a busy week\n- what to spend on first, and what can wait',
    'The last fifteen minutes are for your questions.',
  ].join('\n\n'),
  joinUrl: 'https://meet.example.com/willow-and-fern',
} satisfies Partial<EventContent>;

export const SEED_SWAP = {
  title: 'Neighborhood seed swap',
  description: 'Bring the seeds that you have too many of, and leave with something new.',
  format: 'inPerson',
  venue: STUDIO,
} satisfies Partial<EventContent>;

export const PRUNING_GUESTS = [
  'Marcus Webb',
  'Grace Okafor',
  'Tom Becker',
  'Ruth Abramson',
  'Irene Castillo',
  'Noah Fischer',
  'Paul Whitaker',
];

export const TERRARIUM_GUESTS = [
  'Elena Petrova',
  'Hannah Walsh',
  'Irene Castillo',
  'Mei Tanaka',
  'Oscar Lindgren',
  'Tessa Boyd',
  'Andre Baptiste',
  'Nina Kowalski',
];

export const WEBINAR_GUESTS = ['Priya Nair', 'Aisha Rahman', 'Jonah Weiss', 'Cam Roy', 'Ida Osei'];

export const LIGHT_QUESTION: Question = {
  id: 'light',
  kind: 'choice',
  label: 'Where will your terrarium live?',
  isRequired: false,
  options: 'By a bright window\nIn a shady room',
};

export const THANK_YOU_STEP = newStep({
  id: 'thanks',
  channel: 'email',
  delay: { amount: 4, unit: 'hours' },
  subject: 'Thank you for coming, {{first_name|friend}}',
  body: 'Hi {{first_name|there}},\n\nIt was good to have you at {{event_title|our event}}. If you would like a second pair of eyes on your own garden, reply with a photo and I will tell you where I would start.\n\n{{sender}}',
});

export const MISSED_YOU_STEP = newStep({
  id: 'missed',
  channel: 'email',
  delay: { amount: 0, unit: 'hours' },
  subject: 'We missed you at {{event_title|our event}}',
  body: 'Hi {{first_name|there}},\n\nSorry that you could not make it. Reply to this email and I will send you the notes, and the date of the next one.\n\n{{sender}}',
});
