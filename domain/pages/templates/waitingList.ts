import { newBlock } from '../blocks';
import { question, template } from './parts';

export const waitingList = template(
  'Waitlist',
  'For a new class, product, menu or location',
  'editorial',
  [
    newBlock('hero', {
      eyebrow: 'Coming in [launch month]',
      title: 'Something good is on its way. Be first through the door.',
      text: "We're putting the last touches to [what you are launching]. Places will be few, and the list hears first.",
      buttonLabel: '',
    }),
    newBlock('form', {
      title: 'Join the list',
      questions: [question('short', 'What are you most hoping for?')],
      tags: ['waitlist'],
      buttonLabel: 'Save my place',
      thanks: "You're on the list. You'll hear from us before anyone else does.",
    }),
    newBlock('heading', { title: 'Why put your name down?' }),
    newBlock('text', {
      text: "We'd rather start small and do it well, so we are opening to a few people at a time.\n\n- **First pick**, before we tell anyone else\n- **A say in it**, while there is still time to change things\n- **No commitment**, and nothing to pay until you choose to",
    }),
    newBlock('button', { buttonLabel: 'Join the list', action: 'form' }),
  ],
);
