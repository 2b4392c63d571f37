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

interface SmtpFailure {
  responseCode?: number;
  response?: string;
}

function describe({ responseCode, response }: SmtpFailure, wasStarted: boolean): ProviderError {
  if (responseCode) {
    const fault = responseCode >= 500 ? 'permanent' : 'temporary';
    return new ProviderError(fault, `The mail server answered: ${response}`);
  }
  return wasStarted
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

  // A message is only streamed over a ready connection. Before that, it certainly has not gone.
  const startedIds = new Set<string>();
  transport.use('stream', (mail, done) => {
    mail.message?.processFunc((stream) => {
      startedIds.add(String(mail.data.messageId));
      return stream;
    });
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
        throw describe(error as SmtpFailure, startedIds.has(email.messageId));
      } finally {
        startedIds.delete(email.messageId);
      }
    },

    close: () => transport.close(),
  };
}
