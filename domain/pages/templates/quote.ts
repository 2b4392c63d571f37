import { newBlock } from '../blocks';
import { items, question, sampleTestimonial, template } from './parts';

export const quote = template(
  'Quote request',
  'For builders, cleaners, landscapers and other trades',
  'bold',
  [
    newBlock('hero', {
      eyebrow: 'Serving [your town] and nearby',
      title: 'A fair price for a job done right',
      text: 'Tell us what needs doing and get a clear written quote, free and with no obligation.',
      buttonLabel: 'Get my free quote',
    }),
    newBlock('benefits', {
      title: 'No surprises, start to finish',
      items: items({
        'The price in writing': 'Labor and materials, line by line, before any work begins.',
        'A date you can plan on': 'We agree on a start day and tell you at once if anything moves.',
        'A tidy finish': 'We clear up and walk through the work with you before we call it done.',
      }),
    }),
    sampleTestimonial('They came when they said they would, and the bill matched the quote.'),
    newBlock('form', {
      title: 'Tell us about the job',
      text: "It takes a minute. We'll call if we need to know more.",
      fields: { name: 'required', email: 'required', phone: 'required' },
      questions: [
        { ...question('long', 'What needs doing?'), isRequired: true },
        question('choice', 'When would you like to start?', [
          'As soon as possible',
          'In the next three months',
          "I'm just planning",
        ]),
      ],
      tags: ['quote'],
      buttonLabel: 'Get my free quote',
      thanks: "We've got the details, and will come back to you within one business day.",
    }),
    newBlock('faq', {
      items: items({
        'Do you need to visit first?':
          "For bigger jobs, yes. We'll arrange a time that works for you.",
        'Can the price change?': 'Only if the job does, and never before you have agreed to it.',
        'Which areas do you cover?': 'We work in and around [your town]. Farther out? Just ask.',
      }),
    }),
  ],
);
