// Plain quotes and dashes only: one curly character would more than double a text's cost.
const HELLO = "Hi {{first_name|there}}, it's {{business|us}}.";
const WAY_OUT = 'Reply STOP to opt out.';

function text(name: string, ...sentences: string[]) {
  return { name, subject: '', body: [HELLO, ...sentences].join(' ') };
}

export const TEXTS = {
  welcome: text('Welcome', 'Thanks for signing up! What can we help you with?', WAY_OUT),
  findTime: text(
    'Find a time to talk',
    'Would a morning or an afternoon work for a quick call?',
    WAY_OUT,
  ),
  missedCall: text(
    'Missed call',
    'Sorry we missed your call. Tell us what you need, or when to call back.',
  ),
  quoteDetails: text(
    'Ask for quote details',
    'One question for your quote: when would you like the work done?',
    WAY_OUT,
  ),
  quoteFollowUp: text('After a quote', "Any questions about your quote? We're happy to adjust it."),
  confirm: text(
    'Confirm an appointment',
    'Are we still on for your appointment? Reply YES, or suggest another time.',
  ),
  onOurWay: text('On our way', "We're on our way and will be with you soon."),
  runningLate: text(
    'Running late',
    "We're running a little late, sorry. We'll be with you as soon as we can.",
  ),
  offerReminder: text(
    'Offer reminder',
    'Your offer is still waiting. Want to come in this week?',
    WAY_OUT,
  ),
  stillInterested: text(
    'Still interested?',
    'Still thinking it over? Ask us anything, no pressure.',
    WAY_OUT,
  ),
  afterTheJob: text(
    'After the job',
    'Is everything as you hoped? If not, tell us and we will make it right.',
  ),
  paymentReminder: text(
    'Payment reminder',
    'A friendly reminder that your payment is still open. Need the link again?',
  ),
  winBack: text(
    'Win back a customer',
    "It's been a while! Can we help with anything this month?",
    WAY_OUT,
  ),
};
