import { newBlock } from '../blocks';
import { items, sampleTestimonial, template } from './parts';

export const guide = template(
  'Guide download',
  'For agents, accountants and anyone with know-how to share',
  'editorial',
  [
    newBlock('hero', {
      eyebrow: 'A free guide to [your topic]',
      title: 'What we wish everyone knew before they began',
      text: 'The advice we give our own clients, set down in plain words. Read it over one cup of coffee and skip the expensive lessons.',
      buttonLabel: 'Get the guide',
    }),
    newBlock('benefits', {
      title: "What's inside",
      items: items({
        'Where to begin': 'The few decisions that shape everything after them.',
        'The costly mistakes': 'The ones we see again and again, and how to spot them early.',
        'A checklist to keep': 'One page that tells you what to do next, at every stage.',
      }),
    }),
    sampleTestimonial('Ten minutes with this guide answered what weeks of searching had not.'),
    newBlock('form', {
      title: 'Get your copy',
      text: "It's free, and you can start reading right away.",
      fields: { name: 'required', email: 'required', phone: 'off' },
      tags: ['guide'],
      buttonLabel: 'Get the guide',
      thanks: 'Your copy is ready: **[open the guide]([link to your guide])**.',
    }),
  ],
);
