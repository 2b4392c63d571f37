import { createTransport } from 'nodemailer';
import { boolean, number, object, string, type InferType } from 'yup';

import { SECOND } from '@/domain/core/time';
import type { CalendarFile } from '@/domain/messages/types';

import { ProviderError } from './providerError';

const IMPLICIT_TLS_PORT = 465;

export const smtpConfigSchema = object({
  host: string().required(),
  port: number().required(),
  user: string().required(),
  password: string().required(),
  /** Every email is sent from this address, since any other would fail DMARC. */
  from: string().lowercase().email().required(),
  tls: boolean().default(true),
});

export interface OutgoingEmail {
  messageId: string;
  fromName: string;
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
  headers: Record<string, string>;
  inReplyTo?: string;
  references?: string[];
  calendarFile: CalendarFile | null;
}

export class NoSuchMailboxError extends ProviderError {}

interface SmtpFailure {
  command?: string;
  responseCode?: number;
  response?: string;
}

// Only these speak of one email. A refusal before them is about our account, and would fail them all.
const COMMANDS_OF_ONE_EMAIL = ['RCPT TO', 'DATA'];
const NO_SUCH_MAILBOX = /^\d+[ -]5\.1\.1\b/;
const OVER_SENDING_QUOTA = /^\d+[ -]5\.4\.5\b/;

function describeAnswer({ command = '', responseCode = 0, response = '' }: SmtpFailure) {
  if (!COMMANDS_OF_ONE_EMAIL.includes(command)) {
    return new ProviderError('temporary', `The mail server is turning us away (${responseCode})`);
  }
  const reason = `The mail server answered: ${response}`;
  if (NO_SUCH_MAILBOX.test(response)) return new NoSuchMailboxError('permanent', reason);
  const isFinal = responseCode >= 500 && !OVER_SENDING_QUOTA.test(response);
  return new ProviderError(isFinal ? 'permanent' : 'temporary', reason);
}

function describe(failure: SmtpFailure, wasHandedOver: boolean): ProviderError {
  if ((failure.responseCode ?? 0) >= 400) return describeAnswer(failure);
  return wasHandedOver
    ? new ProviderError('unknown', 'The mail server stopped answering, so this may have been sent')
    : new ProviderError('temporary', "The mail server can't be reached");
}

export function createMailer(config: InferType<typeof smtpConfigSchema>) {
  const transport = createTransport({
    pool: true,
    maxConnections: 10,
    // The pool would otherwise send a message again when its connection drops.
    maxRequeues: 0,
    host: config.host,
    port: config.port,
    secure: config.port === IMPLICIT_TLS_PORT,
    requireTLS: config.tls,
    auth: { user: config.user, pass: config.password },
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 30 * SECOND,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  // Until a connection has read an email to its end, it certainly has not gone. That tells a lost
  // answer from a pooled connection that died while the instance was idle.
  const handedOverIds = new Set<string>();
  transport.use('stream', (mail, done) => {
    mail.message?.processFunc((stream) =>
      stream.once('end', () => handedOverIds.add(String(mail.data.messageId))),
    );
    done();
  });

  return {
    fromAddress: config.from,

    async send({ fromName, to, calendarFile, headers, ...email }: OutgoingEmail) {
      try {
        await transport.sendMail({
          ...email,
          from: { name: fromName, address: config.from },
          to: { name: '', address: to },
          // Folding a List-Unsubscribe header over two lines breaks it for some mail services.
          headers: Object.fromEntries(
            Object.entries(headers).map(([name, value]) => [name, { prepared: true, value }]),
          ),
          icalEvent: calendarFile ? { ...calendarFile, filename: 'event.ics' } : undefined,
        });
      } catch (error) {
        throw describe(error as SmtpFailure, handedOverIds.has(email.messageId));
      } finally {
        handedOverIds.delete(email.messageId);
      }
    },

    close: () => transport.close(),
  };
}
