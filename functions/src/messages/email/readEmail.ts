import EmailReplyParser from 'email-reply-parser';
import { convert as htmlToText } from 'html-to-text';
import { simpleParser, type ParsedMail } from 'mailparser';

import { parseEmail } from '@/domain/core/email';
import { tidyLine, truncate } from '@/domain/core/text';
import { MAX_SUBJECT_LENGTH } from '@/domain/messages/types';

const MAX_TEXT_LENGTH = 100_000;
const MAX_HTML_LENGTH = 1_000_000;
// The reply parser's patterns are slow on long text, and a reply's own words come first.
const MAX_REPLY_LENGTH = 10_000;
const MAX_LISTED = 20;
const MAX_LABEL_LENGTH = 250;

const RECIPIENT_HEADERS = [
  'to',
  'cc',
  'delivered-to',
  'envelope-to',
  'x-original-to',
  'x-forwarded-to',
  'resent-to',
  'received',
];

function headerText(mail: ParsedMail, ...names: string[]): string {
  return mail.headerLines
    .filter(({ key }) => names.includes(key))
    .map(({ line }) => line.slice(line.indexOf(':') + 1).trim())
    .join('\n')
    .toLowerCase();
}

function isAutomatic(mail: ParsedMail): boolean {
  return (
    !/^(no\b|$)/.test(headerText(mail, 'auto-submitted')) ||
    /^(auto_reply|bulk|junk|list)/.test(headerText(mail, 'precedence')) ||
    headerText(mail, 'x-autoreply', 'x-autorespond') !== '' ||
    headerText(mail, 'return-path') === '<>' ||
    headerText(mail, 'content-type').startsWith('multipart/report')
  );
}

function textOf(mail: ParsedMail): string {
  const text =
    mail.text?.trim() ||
    htmlToText((mail.html || '').slice(0, MAX_HTML_LENGTH), {
      wordwrap: false,
      limits: { maxDepth: 100 },
      selectors: [
        { selector: 'img', format: 'skip' },
        { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
      ],
    });
  return truncate(text.replace(/\r\n?/g, '\n').trim(), MAX_TEXT_LENGTH);
}

function readBounce(mail: ParsedMail, raw: Buffer) {
  if (!/report-type="?delivery-status/.test(headerText(mail, 'content-type'))) return null;
  const source = raw.toString('latin1', 0, MAX_TEXT_LENGTH);
  const hasFailed = /^action:\s*failed/im.test(source);
  const status = /^status:\s*([245]\.\d+\.\d+)/im.exec(source)?.[1] ?? '';
  return {
    hasFailed,
    // A full mailbox (5.2.2), an email too large (5.3.4) or a spam filter (5.7) may take the next.
    isAddressDead: hasFailed && status.startsWith('5.') && !/^5\.(2\.[23]$|3\.4$|7\.)/.test(status),
    /** The returned email's own Message-ID comes before any that it merely referred to. */
    returnedIds: [...(source.match(/^message-id:\s*<[^>]+>/gim) ?? []), mail.inReplyTo].join(' '),
  };
}

/** What Tendril needs of a raw email. */
export async function readEmail(raw: Buffer) {
  const mail = await simpleParser(raw, {
    skipHtmlToText: true,
    skipTextToHtml: true,
    skipImageLinks: true,
  });
  const from = mail.from?.value[0];
  const fullText = textOf(mail);
  const ownWords = new EmailReplyParser().parseReply(truncate(fullText, MAX_REPLY_LENGTH)).trim();
  const label = (text: string) => truncate(tidyLine(text), MAX_LABEL_LENGTH);
  return {
    messageId: mail.messageId ? label(mail.messageId) : null,
    inReplyTo: mail.inReplyTo ?? '',
    references: [mail.references ?? []].flat().slice(-MAX_LISTED).map(label),
    recipients: headerText(mail, ...RECIPIENT_HEADERS),
    fromAddress: parseEmail(from?.address ?? ''),
    fromName: from?.name ?? '',
    subject: truncate(tidyLine(mail.subject ?? ''), MAX_SUBJECT_LENGTH),
    body: ownWords || fullText,
    fullText,
    attachmentNames: mail.attachments
      .slice(0, MAX_LISTED)
      .map(({ filename }) => label(filename ?? 'Unnamed attachment')),
    isAutomatic: isAutomatic(mail),
    bounce: readBounce(mail, raw),
  };
}

export type ReadEmail = Awaited<ReturnType<typeof readEmail>>;
