import { Card, Meter, Text } from '@/components/ui';
import { formatCount } from '@/domain/core/text';
import type { ChannelStates } from '@/domain/workspaces/types';
import { useSession } from '@/hooks/core/useSession';

export function SendingToday({ sentToday }: Pick<ChannelStates, 'sentToday'>) {
  const { dailyEmails, dailyTexts } = useSession().workspace.limits;
  const meters = [
    { label: 'Texts', value: sentToday.sms, total: dailyTexts },
    { label: 'Emails', value: sentToday.email, total: dailyEmails },
  ];
  return (
    <Card>
      {meters.map((meter) => (
        <Meter
          key={meter.label}
          {...meter}
          valueLabel={`${formatCount(meter.value)} of ${formatCount(meter.total)}`}
          color={meter.value >= meter.total ? 'danger' : 'primary'}
        />
      ))}
      <Text variant="small" color="muted">
        Past a daily limit, messages wait for the next day. Sequences stop a little sooner, to leave
        room for your own replies.
      </Text>
    </Card>
  );
}
