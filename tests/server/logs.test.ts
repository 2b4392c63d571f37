import { GrpcStatus } from 'firebase-admin/firestore';
import { onTestFinished } from 'vitest';
import { number } from 'yup';

import { logFailure } from '@/functions/src/core/log';
import { newToken } from '@/functions/src/core/tokens';

import { startWithContact, type } from '../support/messages';

const BODY = 'Gate 4711';

/** Collects what the Cloud Functions logger writes, and returns a way to read it. */
function captureLog() {
  const write = vi.spyOn(console._stderr, 'write').mockReturnValue(true);
  onTestFinished(() => write.mockRestore());
  return () => write.mock.calls.map(([line]) => line).join('');
}

test('the log says where a send crashed, and nothing of the email', async () => {
  const send = (email) => Promise.reject(new Error(`Cannot send\n${email.text}\n    at ${BODY}`));
  const mailer = { fromAddress: 'mail@example.com', send };
  const { world, business, contact } = await startWithContact({ providers: { mailer } });
  const id = await type(business, contact, 'email', BODY);
  const log = captureLog();

  await world.deliver();

  expect(log()).toContain(id);
  expect(log()).toContain('sendEmail');
  expect(log()).not.toContain(BODY);
  expect(log()).not.toContain('/u/');
});

test('the log holds no body or password when every provider is down', async () => {
  const { world, business, contact } = await startWithContact();
  const { faults, config } = world.standIns;
  for (const provider of ['smtp', 'imap', 'telephony']) faults.set(provider, 'down');
  for (const channel of ['sms', 'email']) await type(business, contact, channel, BODY);
  const log = captureLog();

  await world.runMinuteJobs();

  expect(log()).toContain('mailbox');
  for (const secret of [BODY, config.imap.password, config.telephony.apiKey]) {
    expect(log()).not.toContain(secret);
  }
});

test.each([
  ['JSON', async () => JSON.parse(BODY)],
  ['a schema', () => number().validate(BODY)],
])('the log leaves out the input that %s quotes in its error', async (_parser, parse) => {
  const log = captureLog();

  await parse().catch((error) => logFailure('Could not read it', error));

  expect(log()).toContain('Could not read it');
  expect(log()).not.toContain(BODY);
});

test("the log keeps Firestore's explanation, without the token that names the document", () => {
  const token = newToken();
  const error = new Error(`No document to update: shortLinks/${token}`);
  const log = captureLog();

  logFailure('A click was lost', Object.assign(error, { code: GrpcStatus.NOT_FOUND }));

  expect(log()).toContain('No document to update: shortLinks/');
  expect(log()).not.toContain(token);
});
