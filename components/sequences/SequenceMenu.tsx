import { useState } from 'react';

import { HandOverSheet } from '@/components/drafts/DraftOwnership';
import { MenuButton } from '@/components/ui';
import type { SequenceDraft } from '@/domain/sequences/types';
import { useIsOnline } from '@/hooks/core/useStore';
import { useSequenceActions } from '@/hooks/useSequences';

export function SequenceMenu({ sequence }: { sequence: SequenceDraft }) {
  const { isMine, duplicate, setActive, remove } = useSequenceActions(sequence);
  const [isHandingOver, setIsHandingOver] = useState(false);
  const disabled = !useIsOnline();
  const { live } = sequence;
  return (
    <>
      <MenuButton
        label="Sequence actions"
        actions={[
          isMine &&
            live && {
              label: live.active ? 'Pause' : 'Resume',
              icon: live.active ? 'pause-outline' : 'play-outline',
              disabled,
              onPress: () => setActive.run(!live.active),
            },
          { label: 'Duplicate', icon: 'copy-outline', onPress: duplicate },
          isMine && {
            label: 'Hand over',
            icon: 'swap-horizontal-outline',
            disabled,
            onPress: () => setIsHandingOver(true),
          },
          isMine && {
            label: 'Delete',
            icon: 'trash-outline',
            isDestructive: true,
            disabled,
            onPress: remove.run,
          },
        ]}
      />
      {isHandingOver && (
        <HandOverSheet
          collection="sequences"
          draft={sequence}
          onClose={() => setIsHandingOver(false)}
        />
      )}
    </>
  );
}
