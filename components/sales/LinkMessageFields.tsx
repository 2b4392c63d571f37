import { Banner, Field, Segments, TextField } from '@/components/ui';
import { addressOn } from '@/domain/messages/reachability';
import { CHANNEL_LABELS } from '@/domain/messages/types';
import { LINK_CHANNELS } from '@/domain/sales/linkMessage';
import { useFormat } from '@/hooks/core/useFormat';
import type { LinkMessageForm } from '@/hooks/useLinkMessageForm';

const CHANNELS = LINK_CHANNELS.map((value) => ({ value, label: CHANNEL_LABELS[value] }));

export function LinkMessageFields({ message }: { message: LinkMessageForm }) {
  const { form, contact, channel, subject, body, blockedReason, earlierName } = message;
  const format = useFormat();
  const address = contact && addressOn(channel, contact);
  const recipient = address && `To ${channel === 'sms' ? format.phone(address) : address}`;
  return (
    <>
      <Field label="Send by" hint={recipient} error={blockedReason}>
        <Segments options={CHANNELS} value={channel} onChange={form.field('channel').onChange} />
      </Field>
      {earlierName !== null && (
        <Banner
          tone="amber"
          text={`You wrote this for ${earlierName}. Check it before you send.`}
        />
      )}
      {channel === 'email' && <TextField label="Subject" {...subject} />}
      <TextField label="Message" hint="The link is added at the end." multiline {...body} />
    </>
  );
}
