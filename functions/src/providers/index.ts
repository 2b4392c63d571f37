import { object } from 'yup';

import { parseInput } from '@/domain/core/fields';

import { gatewayConfigSchema } from './gateway';
import { createMailbox, imapConfigSchema } from './mailbox';
import { createMailer, smtpConfigSchema } from './mailer';
import { createMeta, metaConfigSchema } from './meta';
import { createPayments } from './payments';
import { createTelephony } from './telephony';
import { createVoice } from './voice';
import { createYouTube, youtubeConfigSchema } from './youtube';

const configSchema = object({
  smtp: smtpConfigSchema.nullable().default(null),
  imap: imapConfigSchema.nullable().default(null),
  telephony: gatewayConfigSchema.nullable().default(null),
  payments: gatewayConfigSchema.nullable().default(null),
  meta: metaConfigSchema.nullable().default(null),
  youtube: youtubeConfigSchema.nullable().default(null),
});

/** An adapter for each section of the configuration, and null for each that is left out. */
export function createProviders(config: unknown) {
  const { smtp, imap, telephony, payments, meta, youtube } = parseInput(configSchema, config);
  return {
    mailer: smtp && createMailer(smtp),
    mailbox: imap && createMailbox(imap),
    telephony: telephony && createTelephony(telephony),
    voice: telephony && createVoice(telephony),
    payments: payments && createPayments(payments),
    meta: meta && createMeta(meta),
    youtube: youtube && createYouTube(youtube),
  };
}

export type Providers = ReturnType<typeof createProviders>;
