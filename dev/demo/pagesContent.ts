import { newBlock } from '@/domain/pages/blocks';
import { PAGE_TEMPLATES } from '@/domain/pages/templates';
import { items, pageOf, question } from '@/domain/pages/templates/parts';

import { filledIn } from '../server/pages';

export const WELCOME_PAGE = {
  ...pageOf('Free garden consultation', 'editorial', [
    newBlock('hero', {
      eyebrow: 'Free 30-minute consultation',
      title: 'A garden you will actually spend time in',
      text: 'Backyard, rooftop or one sunny balcony: tell us what you have, and we will show you what it could be.',
      buttonLabel: 'Book my free call',
    }),
    newBlock('benefits', {
      title: 'What half an hour gets you',
      items: items({
        'A read of your space': 'Light, soil, wind and neighbors, and what each of them allows.',
        'Plants that will thrive':
          'A short list for Brooklyn winters and the time you really have.',
        'An honest budget': 'What to do now, what can wait, and what you can do yourself.',
      }),
    }),
    newBlock('testimonial', {
      text: 'We used to walk past our yard. Now we eat out there from April to October.',
      author: 'Grace Okafor, Park Slope',
    }),
    newBlock('form', {
      title: 'Book your free call',
      text: "Tell us how to reach you and we'll suggest a few times.",
      questions: [question('long', 'What is your space like?')],
      tags: ['consultation'],
      buttonLabel: 'Request my call',
      thanks: "We'll be in touch within one business day to find a time that works for you.",
    }),
    newBlock('faq', {
      items: items({
        'Is my space too small?':
          'Our smallest garden is four feet by nine, and it has a fig tree.',
        'Do you build as well as design?': 'Yes, with our own crew, and we can look after it too.',
        'I rent. Is it worth it?': 'We design container gardens that move when you do.',
      }),
    }),
  ]),
  slug: 'welcome',
};

export const QUOTE_PAGE = {
  ...filledIn(PAGE_TEMPLATES.quote.content, { '[your town]': 'Brooklyn' }),
  title: 'Patio and planting quotes',
  slug: 'quote',
};

export const GUIDE_PAGE = {
  ...filledIn(PAGE_TEMPLATES.guide.content, { '[your topic]': 'small city gardens' }),
  title: 'Small garden guide',
  slug: 'guide',
  look: 'fresh' as const,
};

export const OFFER_DRAFT = {
  ...PAGE_TEMPLATES.offer.content,
  title: 'Spring cleanup offer',
  slug: 'spring-cleanup-offer',
};
