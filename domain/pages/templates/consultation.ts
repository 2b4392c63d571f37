import { newBlock } from '../blocks';
import { items, question, sampleTestimonial, template } from './parts';

export const consultation = template(
  'Free consultation',
  'For coaches, designers and advisers',
  'fresh',
  [
    newBlock('hero', {
      eyebrow: 'Free 30-minute consultation',
      title: 'Bring us the problem. Leave with a plan.',
      text: 'One honest conversation about where you are, where you want to be and what it would take. You keep the plan, whether or not we work together.',
      buttonLabel: 'Book my free call',
    }),
    newBlock('benefits', {
      title: 'What half an hour gets you',
      items: items({
        'A clear picture': "We ask the questions that show what's really holding things up.",
        'Three next steps': 'Specific things to do this month, in the order that matters.',
        'A straight answer': "What it costs, how long it takes and whether we're the right fit.",
      }),
    }),
    sampleTestimonial(
      'I came in overwhelmed and left knowing exactly what to do first. It was the most useful half hour of my year.',
    ),
    newBlock('form', {
      title: 'Book your free call',
      text: "Tell us how to reach you and we'll suggest a few times.",
      questions: [question('long', 'What would you like help with?')],
      tags: ['consultation'],
      buttonLabel: 'Request my call',
      thanks: "We'll be in touch within one business day to find a time that works for you.",
    }),
    newBlock('faq', {
      items: items({
        'Is it really free?': "Yes. There's no charge, and nothing to sign.",
        'How should I prepare?': "Think of the one thing you'd most like to change. That's all.",
        'What happens afterward?': "If we can help, we'll send a proposal. The rest is up to you.",
      }),
    }),
  ],
);
