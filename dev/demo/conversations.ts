import { randomUUID } from 'node:crypto';

import type { Contact } from '@/domain/contacts/types';
import { MINUTE } from '@/domain/core/time';
import { isOutbound, type Message } from '@/domain/messages/types';
import { doc } from '@/functions/src/core/documents';
import type { Tenant } from '@/functions/src/core/server';
import { summaryOf } from '@/functions/src/messages/conversations';

import type { Demo } from './core/demo';
import { THREADS, type Thread } from './core/threads';

const TIME_TO_ANSWER = 9 * MINUTE;

function hearFrom(demo: Demo, { name, phone, email }: Contact, subject: string, text: string) {
  return subject
    ? demo.receiveEmail({ from: { name, address: email ?? '' }, subject, text })
    : demo.receiveText(phone ?? '', text);
}

async function playThread(demo: Demo, { starts, subject: topic = '', ...thread }: Thread) {
  const contact = await demo.contact(thread.with);
  const contactId = contact.id;
  const channel = topic ? 'email' : 'sms';
  const start =
    'day' in starts ? demo.day(starts.day, starts.at) : demo.minutesAgo(starts.minutesAgo);

  for (const [index, [speaker, body]] of thread.lines.entries()) {
    await demo.goTo(start + index * TIME_TO_ANSWER);
    const subject = topic && index > 0 ? `Re: ${topic}` : topic;
    if (speaker === 'contact') {
      await hearFrom(demo, contact, subject, body);
    } else {
      const messageId = randomUUID();
      await demo[speaker].call('markConversationRead', { contactId });
      await demo[speaker].call('sendMessage', { messageId, contactId, channel, subject, body });
    }
  }
  if (!thread.isUnread) await demo.owner.call('markConversationRead', { contactId });
  if (thread.assignee) {
    const assigneeId = demo[thread.assignee].uid;
    await demo.owner.call('assignConversation', { contactId, assigneeId });
  }
}

export async function seedConversations(demo: Demo) {
  for (const thread of THREADS) await playThread(demo, thread);
}

/** The emulator's trigger sends some messages before the seed can, and goes by the real clock. */
async function backdateSends(tenant: Tenant, messages: Message[], today: number) {
  for (const { id, sentAt, createdAt } of messages.filter(isOutbound)) {
    if (sentAt && sentAt > today) await doc(tenant, 'messages', id).update('sentAt', createdAt);
  }
}

/** Each seed goes through the past anew, so the message written last is not always the latest. */
export async function showLatestMessages(demo: Demo) {
  const tenant = await demo.tenant();
  const newestFirst = (await demo.list('messages'))
    .reverse()
    .sort((a, b) => b.createdAt - a.createdAt);
  await backdateSends(tenant, newestFirst, demo.today);
  for (const { id, lastMessageAt } of await demo.list('conversations', { inInbox: true })) {
    const latest = newestFirst.find(({ contactId }) => contactId === id);
    if (latest && latest.createdAt > lastMessageAt) {
      await doc(tenant, 'conversations', id).update(summaryOf(latest));
    }
  }
}
