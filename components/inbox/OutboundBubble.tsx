import { Detail } from '@/components/ui';
import { originLabel } from '@/domain/messages/sending';
import type { OutboundMessage } from '@/domain/messages/types';
import { useFormat } from '@/hooks/core/useFormat';
import { useSession } from '@/hooks/core/useSession';
import { useMemberName } from '@/hooks/useMembers';
import { useRetryMessage } from '@/hooks/useThread';

import { Bubble, type BubbleLook } from './Bubble';
import { FailureNote } from './FailureNote';

/** Full green is for what a person wrote and has gone, so that automatic messages stand back. */
function lookOf({ status, origin }: OutboundMessage): BubbleLook {
  if (status === 'failed') return 'failed';
  return status === 'queued' || origin.kind !== 'typed' ? 'quiet' : 'ours';
}

export function OutboundBubble({ message }: { message: OutboundMessage }) {
  const { status, reason, sentByMemberId, createdAt } = message;
  const format = useFormat();
  // It sits under the day on which it was written, which a wait or a retry can leave behind.
  const at = message.sentAt ?? createdAt;
  const time = format.date(at) === format.date(createdAt) ? format.time(at) : format.dateTime(at);
  const isMine = useSession().member.id === sentByMemberId;
  const author = useMemberName(isMine ? null : sentByMemberId);
  const retry = useRetryMessage(message.id);
  const cause = originLabel(message.origin);
  const isFromFacebook = message.channel === 'messenger' && sentByMemberId === null;
  const progress = {
    queued: 'Queued',
    withdrawn: 'Not sent',
    sent: `Sent ${time}`,
    delivered: `Sent ${time} · Delivered`,
    failed: time,
  }[status];

  return (
    <Bubble
      look={lookOf(message)}
      message={message}
      facts={[isFromFacebook ? 'Written on Facebook' : author, progress]}
    >
      {cause !== null && <Detail icon="flash-outline" color="primary" text={cause} />}
      {status === 'queued' && reason !== null && (
        <Detail icon="time-outline" color="amber" text={reason} />
      )}
      {status === 'withdrawn' && reason !== null && (
        <Detail icon="remove-circle-outline" text={reason} />
      )}
      {status === 'failed' && (
        <FailureNote reason={reason} isRetrying={retry.isRunning} onRetry={retry.run} />
      )}
    </Bubble>
  );
}
