import { useRefusedMessage, type UnsentMessage } from '@/hooks/useThread';

import { Bubble } from './Bubble';
import { FailureNote } from './FailureNote';

/** A message that is still only on this device. */
export function UnsentBubble({ unsent: { id, input, refusal } }: { unsent: UnsentMessage }) {
  const { retry, discard } = useRefusedMessage(id);
  if (refusal === null) return <Bubble look="quiet" message={input} facts={['Queued']} />;
  return (
    <Bubble look="failed" message={input} facts={['Not sent']}>
      <FailureNote reason={refusal} onRetry={retry} onDiscard={discard.run} />
    </Bubble>
  );
}
