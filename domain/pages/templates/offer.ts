import { newBlock } from '../blocks';
import { items, template } from './parts';

export const offer = template(
  'Special offer',
  'For salons, gyms, studios and shops that want first visits',
  'bold',
  [
    newBlock('hero', {
      eyebrow: 'New customers, until [last day]',
      title: 'Your first visit, [discount] off',
      text: "Been meaning to try us? Here's your reason. Claim it now and come in when it works for you.",
      buttonLabel: '',
    }),
    newBlock('form', {
      title: 'Claim your offer',
      text: 'Nothing to pay today.',
      tags: ['offer'],
      buttonLabel: 'Claim my offer',
      thanks: "It's yours. Give your name when you book, and we'll take **[discount]** off.",
    }),
    newBlock('benefits', {
      title: 'How it works',
      items: items({
        'Claim it': 'Leave your details and we hold the offer in your name.',
        'Pick a time': "We'll get in touch to find a slot that fits your week.",
        'Enjoy it': 'The discount comes off your bill. There is no code to remember.',
      }),
    }),
    newBlock('faq', {
      title: 'The fine print',
      items: items({
        'Who can claim it?': "Anyone who hasn't been to us before, once each.",
        'When does it end?': 'Claim it by [last day]. Your visit can be after that.',
        'Can I bring a friend?': 'Please do. Send them this page so they can claim their own.',
      }),
    }),
  ],
);
