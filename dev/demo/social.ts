import { randomUUID } from 'node:crypto';

import { DAY, MINUTE, type Instant } from '@/domain/core/time';

import { DEMO_PAGE } from '../standIns/meta/accounts';
import { connectPage } from '../standIns/meta/browser';
import { DEMO_HANDLE } from '../standIns/youtube/channels';
import type { Demo } from './core/demo';

const TIME_TO_ANSWER = 7 * MINUTE;

async function answer(demo: Demo, name: string, body: string) {
  const { meta } = demo.standIns;
  const contactId = (await demo.list('contacts', { name }))[0]?.id;
  await demo.owner.call('markConversationRead', { contactId });
  // The emulator's trigger goes by the real clock, so it would fail an old reply as too late.
  if (demo.today - demo.clock.now() > DAY) {
    await meta.answerOnFacebook(meta.page(DEMO_PAGE), name, body);
  } else {
    const messageId = randomUUID();
    await demo.owner.call('sendMessage', { messageId, contactId, channel: 'messenger', body });
  }
}

/** The customer and the Owner take turns, and the customer begins. */
async function chat(demo: Demo, name: string, start: Instant, lines: string[]) {
  const { meta } = demo.standIns;
  for (const [index, body] of lines.entries()) {
    await demo.goTo(start + index * TIME_TO_ANSWER);
    if (index % 2 === 0) await meta.write(meta.page(DEMO_PAGE), name, body);
    else await answer(demo, name, body);
  }
}

export async function seedSocial(demo: Demo) {
  // The login returns to the running functions, by whose clock a back-dated one has expired.
  await demo.goTo(demo.today);
  await connectPage(demo.owner, DEMO_PAGE);
  await demo.owner.call('connectYouTube', { channel: DEMO_HANDLE });

  await chat(demo, 'Victor Alvarez', demo.day(-3, '18:20'), [
    'Do you take on front gardens in Bay Ridge, or is that too far out for you?',
    "Not too far at all, we're there most Thursdays. Roughly how big is it?",
    "About 20 by 12 feet. I'll measure it properly this weekend.",
    'Perfect. Send a photo as well, and we can suggest a few directions.',
  ]);
  await chat(demo, 'Jamie Sutton', demo.minutesAgo(95), [
    'Hi! I saw your Park Slope before and after. What does something like that cost?',
    'Thanks, Jamie! That one was about $9,000 with planting. A first visit is free.',
    "That's less than I feared 😅 Could you come by on a Saturday?",
  ]);
}
