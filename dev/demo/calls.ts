import { randomUUID } from 'node:crypto';

import { SECOND, type Instant } from '@/domain/core/time';

import type { Person } from '../server/person';
import { DEMO_NUMBER } from '../standIns/telephony/numbers';
import { contactIdOf, type Demo } from './core/demo';
import { PEOPLE, type DemoName } from './core/people';

const STRANGER = '+17185550163';

async function ringBusiness(demo: Demo, at: Instant, from: string | null) {
  await demo.goTo(at);
  return demo.standIns.voice.callBusiness(from, DEMO_NUMBER);
}

async function answerCall(demo: Demo, at: Instant, name: DemoName, by: Person, seconds: number) {
  const { voice } = demo.standIns;
  const call = await ringBusiness(demo, at, PEOPLE[name].phone);
  await voice.pressKey(call, (await demo.get('forwardingPhones', by.uid)).phone);
  demo.clock.advance(seconds * SECOND);
  await voice.hangUp(call);
}

/** With no seconds, they do not pick up. */
async function makeCall(demo: Demo, at: Instant, name: DemoName, by: Person, seconds = 0) {
  const { voice } = demo.standIns;
  const callId = randomUUID();
  await demo.goTo(at);
  await by.call('callThroughPhone', { callId, to: PEOPLE[name].phone ?? '' });
  const call = voice.calls.find(({ facts }) => facts.reference?.endsWith(callId));
  if (!call) throw new Error('The gateway was asked for no call');
  await voice.pressKey(call, (await demo.get('forwardingPhones', by.uid)).phone);
  if (seconds > 0) await voice.answerAsCustomer(call);
  demo.clock.advance(seconds * SECOND);
  await voice.hangUp(call);
}

async function takeVoicemail(demo: Demo, at: Instant, from: string | null, words: string) {
  const { voice } = demo.standIns;
  const call = await ringBusiness(demo, at, from);
  await voice.ringOut(call);
  await voice.leaveVoicemail(call, words);
  await voice.transcribe(call);
}

export async function seedCalls(demo: Demo) {
  const { day, owner, member } = demo;
  await makeCall(demo, day(-10, '15:30'), 'Marcus Webb', member);
  await answerCall(demo, day(-7, '09:42'), 'Grace Okafor', owner, 254);
  await takeVoicemail(
    demo,
    day(-5, '18:20'),
    PEOPLE['Ruth Abramson'].phone,
    "Hello, it's Ruth Abramson. Last night's wind brought a branch down across the path. Could one of you stop by this week? Thank you, dear.",
  );
  await makeCall(demo, day(-4, '08:35'), 'Ruth Abramson', member, 132);
  await member.call('markConversationRead', { contactId: contactIdOf('Ruth Abramson') });
  await demo.standIns.voice.hangUp(await ringBusiness(demo, day(-3, '12:08'), null));
  await makeCall(demo, day(-2, '14:00'), 'Priya Nair', owner, 1127);
  await answerCall(demo, day(-1, '11:16'), 'Sofia Moreno', member, 187);
  await takeVoicemail(
    demo,
    day(-1, '17:52'),
    STRANGER,
    'Hi, my name is Carla. You did the front garden for my neighbor Grace, and I would love a quote for ours. Afternoons are best.',
  );
  await takeVoicemail(
    demo,
    demo.minutesAgo(105),
    PEOPLE['Daniel Kim'].phone,
    "Hey, it's Daniel Kim. We talked it over and we'd like the bluestone instead of the pavers. Can you let me know what that does to the price?",
  );
}
