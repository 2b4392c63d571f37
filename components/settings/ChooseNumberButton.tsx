import { useState } from 'react';

import { Button, Column, EmptyState, NotLoaded, OptionRow, Sheet } from '@/components/ui';
import { useFormat } from '@/hooks/core/useFormat';
import { useIsOnline } from '@/hooks/core/useStore';
import { useFreeNumbers } from '@/hooks/useSettings';

function FreeNumbers({ onChosen }: { onChosen: () => void }) {
  const { numbers, choose } = useFreeNumbers(onChosen);
  const format = useFormat();
  if (!numbers.value || numbers.error) return <NotLoaded source={numbers} />;
  if (numbers.value.length === 0) {
    return (
      <EmptyState
        icon="call-outline"
        title="No numbers are free right now"
        action={{ label: 'Look again', onPress: numbers.retry }}
      />
    );
  }
  return (
    <Column gap="none">
      {numbers.value.map((number) => (
        <OptionRow
          key={number}
          icon="call-outline"
          label={format.phone(number)}
          disabled={choose.isRunning}
          onPress={() => choose.run(number)}
        />
      ))}
    </Column>
  );
}

export function ChooseNumberButton(button: { kind: 'primary' | 'secondary'; label: string }) {
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <Button {...button} disabled={!isOnline} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Available numbers" onClose={close} tall>
          <FreeNumbers onChosen={close} />
        </Sheet>
      )}
    </>
  );
}
