const GREETING = 'Hi {{first_name|there}},';
const SIGN_OFF = '{{sender|The team}}';

function email(name: string, subject: string, ...paragraphs: string[]) {
  return { name, subject, body: [GREETING, ...paragraphs, SIGN_OFF].join('\n\n') };
}

export const EMAILS = {
  welcome: email(
    'Welcome',
    'Good to meet you, {{first_name|and welcome}}',
    "Thanks for getting in touch with {{business|us}}. We're a small team, so a real person reads every reply.",
    "What can we help you with first? A sentence or two is plenty, and we'll take it from there.",
  ),
  consultation: email(
    'Find a time to talk',
    "Let's find a time to talk",
    "Thanks for asking for a consultation. It's a relaxed conversation: you tell us what you have in mind, and we tell you honestly what we would do.",
    "Reply with two or three times that work for you this week, and we'll confirm one.",
  ),
  quoteReceived: email(
    'Quote request received',
    'We have your quote request',
    "Thanks for asking {{business|us}} for a quote. We're looking at it now.",
    'Three things help us get the price right the first time:\n1. When you would like the work done\n2. Any budget that you have in mind\n3. A photo or two, if there is something to see',
    'Just reply with whatever you have.',
  ),
  quoteFollowUp: email(
    'After a quote',
    'Any questions about your quote?',
    'Have you had a chance to look at the quote? If anything is unclear, or the scope is not quite right, tell us. Most things can be adjusted.',
    "If you're happy with it, reply with a yes and we'll find a start date.",
  ),
  guide: email(
    'After a guide',
    'Getting the most from your guide',
    "Thanks for picking up our guide. If you're short on time, start with the checklist: it shows where you stand and what to do next.",
    "Closed the page before you saved your copy? Reply, and we'll send you the link. The same goes for any question that the guide leaves open.",
  ),
  howWeWork: email(
    'How we work',
    'What working with us is like',
    'Choosing who to work with is easier when you know what comes next, so here it is:',
    '1. We listen, and ask a few questions.\n2. We agree on a plan and a price before anything starts.\n3. We do the work and keep you posted.',
    'Ready for step one? Reply to this email.',
  ),
  threeQuestions: email(
    'A helpful tip',
    'Three questions to ask before you hire anyone',
    'Whether or not you choose us, these three questions will save you trouble:',
    '1. What exactly does the price include?\n2. Who will I deal with from day to day?\n3. What happens if something goes wrong?',
    "Anyone good will be glad you asked. Reply if you'd like our answers.",
  ),
  offerClaimed: email(
    'Offer claimed',
    'Your offer is saved',
    "We've put your name down for the offer, so there is no code to remember and nothing to print.",
    "Reply with a day that works for you, and we'll put you on the calendar.",
  ),
  waitingList: email(
    'On the waitlist',
    "You're on the list",
    "Your place on our waitlist is saved. When something opens up, you'll hear from us before we tell anyone else.",
    'One question while you wait: what are you hoping to get out of it? Your answer helps us plan.',
  ),
  lastCheckIn: email(
    'Last check-in',
    'Should we leave it here?',
    "We haven't heard back, and that's fine. Plans change, and we don't want to crowd your inbox, so this is our last note for now.",
    "Whenever the time is right, reply to this email and we'll pick up where we left off.",
  ),
  thankYou: email(
    'Thank a new customer',
    'Thank you for choosing {{business|us}}',
    'You had other options and you chose a small business. That means a lot to us.',
    "If anything is not as you hoped, tell us first and we'll make it right.",
  ),
  referral: email(
    'Ask for a referral',
    'A small favor',
    'The best way for people to find us is through someone they trust.',
    "If a friend or neighbor could use our help, would you pass on our name? We'll take good care of them.",
  ),
  winBack: email(
    'Win back a customer',
    "It's been a while",
    "It's been some time since we last saw you, and we wondered how you're doing.",
    "If there is anything that we can help with, reply and we'll fit you in. And if we could have done better last time, we'd really like to hear that too.",
  ),
  thanksForComing: email(
    'Thanks for coming',
    'Thanks for joining us',
    'It was good to have you with us. We hope you left with something that you can use.',
    "Was there a question you didn't get to ask? Reply with it, and you'll get a personal answer.",
  ),
  missedYou: email(
    'Sorry we missed you',
    'Sorry we missed you',
    "We're sorry that you couldn't make it. Life gets busy.",
    "Reply with what you were hoping to learn, and we'll send you the short version.",
  ),
};
