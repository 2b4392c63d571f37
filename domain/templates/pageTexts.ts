function pageText(name: string, ...paragraphs: string[]) {
  return { name, subject: '', body: paragraphs.join('\n\n') };
}

export const PAGE_TEXTS = {
  aboutUs: pageText(
    'About us',
    "We're a **small, local team**, and we like it that way. The person who answers your message is the person who takes care of you.",
    'We take on only as much as we can do well, and we would rather earn a customer for years than make a quick sale.',
  ),
  howItWorks: pageText(
    'How it works',
    '1. **Tell us what you need.** The form takes less than a minute.\n2. **We get back to you.** We ask a few questions and suggest a plan.\n3. **You decide.** Nothing starts until you say so.',
  ),
  promise: pageText(
    'Our promise',
    "We show up when we say we will, do what we agreed, and tell you right away if anything changes. **If something isn't right, we want to hear it**, and we'll work with you to fix it.",
  ),
  pricing: pageText(
    'Clear prices',
    "Every job is different, so we price yours once we understand it. You'll get **one clear figure, in writing**, that says what is included. If your plans change, we agree on any new cost first.",
  ),
  goodFit: pageText(
    'Is this for you?',
    "We're a good fit if you:",
    '- want advice in plain words\n- would like it done right the first time\n- prefer dealing with a person to waiting on hold',
    "Not sure? Ask us. If someone else would serve you better, we'll say so.",
  ),
  whatHappensNext: pageText(
    'What happens next',
    'Once you send the form, **a real person reads it** and gets in touch. There is no obligation, and you can stop hearing from us at any time.',
  ),
};
