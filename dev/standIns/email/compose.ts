import type { SendMailOptions } from 'nodemailer';
import MailComposer from 'nodemailer/lib/mail-composer';

import type { Sent } from '../core/sentLog';

export type IncomingEmail = SendMailOptions;

export function composeEmail(email: IncomingEmail): Promise<Buffer> {
  return new MailComposer(email).compile().build();
}

/** What a mail app makes of pressing Reply: threaded, and with the original quoted below. */
export function replyTo(original: Sent, text: string): IncomingEmail {
  const { headers, subject } = original;
  const quote = original.text.trim().replace(/^/gm, '> ');
  return {
    from: original.to,
    to: headers['reply-to'] ?? original.from,
    subject: /^re:/i.test(subject) ? subject : `Re: ${subject}`,
    inReplyTo: headers['message-id'],
    references: `${headers.references ?? ''} ${headers['message-id']}`.trim(),
    text: `${text}\n\nOn ${new Date(original.at).toUTCString()}, <${original.from}> wrote:\n${quote}`,
  };
}

/** A delivery status notification (RFC 3464) that returns `original`. */
export function composeBounce(original: Sent, status: string): string {
  return [
    'Return-Path: <>',
    'From: Mail Delivery System <mailer-daemon@example.net>',
    `To: ${original.from}`,
    'Subject: Undelivered Mail Returned to Sender',
    `Message-ID: <${crypto.randomUUID()}@example.net>`,
    'Auto-Submitted: auto-replied',
    'MIME-Version: 1.0',
    'Content-Type: multipart/report; report-type=delivery-status; boundary="report"',
    '',
    '--report',
    'Content-Type: text/plain',
    '',
    `Your message to ${original.to} could not be delivered.`,
    '--report',
    'Content-Type: message/delivery-status',
    '',
    'Reporting-MTA: dns; mail.example.net',
    '',
    `Final-Recipient: rfc822; ${original.to}`,
    `Action: ${status.startsWith('4') ? 'delayed' : 'failed'}`,
    `Status: ${status}`,
    '',
    '--report',
    'Content-Type: text/rfc822-headers',
    '',
    ...Object.entries(original.headers).map(([name, value]) => `${name}: ${value}`),
    '',
    '--report--',
    '',
  ].join('\r\n');
}
