import { newBlock } from '../blocks';
import { items, question, sampleTestimonial, template } from './parts';

export const webinar = template(
  'Free webinar',
  'For trainers, clinics and consultants who teach to sell',
  'fresh',
  [
    newBlock('hero', {
      eyebrow: 'Live online, [date and time]',
      title: 'One hour that will save you months of guessing',
      text: 'A free, practical class on [your topic], with real examples and time for your own questions.',
      buttonLabel: '',
    }),
    newBlock('form', {
      title: 'Save your seat',
      questions: [question('short', 'What should we be sure to cover?')],
      tags: ['webinar'],
      buttonLabel: 'Save my seat',
      thanks: "You're in. We'll send you the link before we start: **[date and time]**.",
    }),
    newBlock('benefits', {
      title: "What you'll take away",
      items: items({
        'A method that works': 'The same steps that we use with clients, shown from start to end.',
        'The traps to avoid': 'Where most people lose time and money, and how to go around.',
        'Your own answers': 'We keep the last part for whatever you want to ask.',
      }),
    }),
    sampleTestimonial('No padding and no hard sell. I used what I learned the very next morning.'),
    newBlock('faq', {
      items: items({
        'Do I need any experience?': 'None. We start from the beginning and skip the jargon.',
        'Will I be on camera?': 'Only if you want to be. You can ask questions in the chat.',
        'What do I need to join?': 'A phone, tablet or computer, and the link that we send you.',
      }),
    }),
  ],
);
