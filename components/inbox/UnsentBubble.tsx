import { useConfirm } from '@/hooks/core/useConfirm';
import { useOutbox } from '@/hooks/core/useOutbox';
import type { UnsentMessage } from '@/hooks/useThread';

import { Bubble } from './Bubble';
import { FailureNote } from './FailureNote';

/** A message that is still only on this device. */
export function UnsentBubble({ unsent: { id, input, refusal } }: { unsent: UnsentMessage }) {
  const outbox = useOutbox('sendMessage');
  const confirm = useConfirm();
  if (refusal === null) return <Bubble look="quiet" message={input} facts={['Queued']} />;

  async function discard() {
    const question = { title: 'Discard this message?', confirmLabel: 'Discard' };
    if (await confirm({ ...question, isDestructive: true })) outbox.discard(id);
  }

  return (
    <Bubble look="failed" message={input} facts={['Not sent']}>
      <FailureNote reason={refusal} onRetry={() => outbox.retry(id)} onDiscard={discard} />
    </Bubble>
  );
}
