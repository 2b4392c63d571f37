import { Column, OptionRow, optionsOf, Sheet } from '@/components/ui';
import { BLOCK_LABELS } from '@/domain/pages/blocks';
import type { BlockType } from '@/domain/pages/types';

import { BLOCK_ICONS, BLOCK_PURPOSES } from './blockKinds';

interface Props {
  hasForm: boolean;
  onPick: (type: BlockType) => void;
  onClose: () => void;
}

export function AddBlockSheet({ hasForm, onPick, onClose }: Props) {
  return (
    <Sheet title="Add a block" onClose={onClose}>
      <Column gap="none">
        {optionsOf(BLOCK_PURPOSES).map(({ value: type, label: purpose }) => {
          const isUsedUp = type === 'form' && hasForm;
          return (
            <OptionRow
              key={type}
              icon={BLOCK_ICONS[type]}
              label={BLOCK_LABELS[type]}
              detail={isUsedUp ? 'This page already has one' : purpose}
              disabled={isUsedUp}
              onPress={() => {
                onClose();
                onPick(type);
              }}
            />
          );
        })}
      </Column>
    </Sheet>
  );
}
