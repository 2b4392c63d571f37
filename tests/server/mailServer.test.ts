import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

import { listen } from '@/dev/server/http';
import { MAIL_ACCOUNT } from '@/dev/standIns/email/account';
import { createMailer } from '@/functions/src/providers/mailer';

import { startWithContact, type } from '../support/messages';

function answer(responseCode, text) {
  return (...request) => request.at(-1)(Object.assign(new Error(text), { responseCode }));
}

/** Sends one email through a mail server that behaves as `behaviorOf` says. */
async function sendThrough(behaviorOf) {
  const hangUp = () => listener.sockets.forEach((socket) => socket.destroy());
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username }, _session, done) => done(null, { user: username }),
    ...behaviorOf({ hangUp }),
  }).on('error', () => {});
  const listener = await listen(smtp.server);
  const mailer = createMailer({ ...MAIL_ACCOUNT, port: listener.port, from: MAIL_ACCOUNT.user });
  onTestFinished(listener.close);
  onTestFinished(mailer.close);

  const { world, business, contact } = await startWithContact({ providers: { mailer } });
  const id = await type(business, contact, 'email');
  await world.deliver();
  return {
    message: await business.get('messages', id),
    contact: await business.get('contacts', contact.id),
  };
}

test.each([
  ['the connection', { onConnect: answer(554, 'No service for you') }],
  ['our password', { onAuth: answer(535, 'Wrong password') }],
  ['our address', { onMailFrom: answer(553, 'Sender not verified') }],
  ['any more for today', { onRcptTo: answer(550, '5.4.5 Daily sending limit exceeded') }],
])('an email waits when the mail server refuses %s', async (_what, behavior) => {
  const { message } = await sendThrough(() => behavior);

  expect(message).toMatchObject({ status: 'queued', tries: 1 });
});

test('an email waits when its connection is lost before any of it was handed over', async () => {
  const { message } = await sendThrough(({ hangUp }) => ({ onMailFrom: hangUp }));

  expect(message).toMatchObject({ status: 'queued', tries: 1 });
});

test('an address is marked when the mail server says that there is no such mailbox', async () => {
  const { message, contact } = await sendThrough(() => ({
    onRcptTo: answer(550, '5.1.1 No such user'),
  }));

  expect(message.status).toBe('failed');
  expect(contact.emailBounced).toBe(true);
});
