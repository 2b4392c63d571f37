import { callbackify } from 'node:util';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

import { listen } from '../../server/http';
import type { Fault } from '../core/faults';
import type { StandInContext } from '../core/standIn';
import { MAIL_ACCOUNT } from './account';

const FAULT_ANSWERS: Partial<Record<Fault, [code: number, message: string]>> = {
  down: [421, 'Service not available'],
  throttled: [454, 'Sending rate exceeded'],
  refusing: [554, 'Message rejected'],
};

function smtpError(responseCode: number, message: string) {
  return Object.assign(new Error(message), { responseCode });
}

function contentOf(mail: ParsedMail) {
  const valueIn = (line: string) => line.replace(/^[^:]*:|\r?\n/g, '').trim();
  return {
    from: mail.from?.value[0]?.address ?? '',
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || '',
    headers: Object.fromEntries(mail.headerLines.map(({ key, line }) => [key, valueIn(line)])),
    attachments: mail.attachments.map(({ filename = '', contentType, content }) => ({
      filename,
      contentType,
      content: content.toString(),
    })),
  };
}

export async function startSmtp({ faults, sent }: StandInContext, port?: number) {
  const refusals = new Map<string, { code: number; times: number }>();

  function refusalFor(address: string) {
    const refusal = refusals.get(address);
    if (!refusal || refusal.times === 0) return undefined;
    refusal.times -= 1;
    return smtpError(refusal.code, refusal.code >= 500 ? 'Recipient rejected' : 'Try again later');
  }

  async function take(stream: SMTPServerDataStream, { envelope, remotePort }: SMTPServerSession) {
    const mail = await simpleParser(stream, { skipHtmlToText: true, skipTextToHtml: true });
    const fault = await faults.meet('smtp');
    const answer = FAULT_ANSWERS[fault];
    if (answer) throw smtpError(...answer);
    for (const { address } of envelope.rcptTo) {
      sent.add({ channel: 'email', to: address, ...contentOf(mail) });
    }
    if (fault === 'dropping') {
      [...listener.sockets].find((socket) => socket.remotePort === remotePort)?.destroy();
    }
  }

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, _session, done) {
      const isKnown = username === MAIL_ACCOUNT.user && password === MAIL_ACCOUNT.password;
      done(isKnown ? null : smtpError(535, 'Wrong user or password'), { user: username });
    },
    onRcptTo: ({ address }, _session, done) => done(refusalFor(address)),
    onData: callbackify(take),
  });
  // A client that hangs up is reported as an error, which is none of the stand-in's concern.
  smtp.on('error', () => {});
  const listener = await listen(smtp.server, port);

  return {
    config: { ...MAIL_ACCOUNT, port: listener.port, from: MAIL_ACCOUNT.user },
    /** Answers `code` for this recipient, `times` times or else until `accept` is called. */
    refuse: (address: string, code = 554, { times = Infinity } = {}) =>
      void refusals.set(address, { code, times }),
    accept: (address: string) => void refusals.delete(address),
    stop: listener.close,
  };
}
