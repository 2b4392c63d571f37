import { useState } from 'react';

import { HandOverSheet } from '@/components/drafts/DraftOwnership';
import { IconButton, MenuButton } from '@/components/ui';
import { isOn } from '@/domain/events/seats';
import type { EventDraft, LiveEvent } from '@/domain/events/types';
import { useNow } from '@/hooks/core/useFormat';
import { useNavigator } from '@/hooks/core/useNavigator';
import type { EventActions } from '@/hooks/useEvents';

interface Props {
  draft: EventDraft;
  event: LiveEvent | null;
  actions: EventActions;
}

export function EventMenu({ draft, event, actions: { isMine, cancel, remove } }: Props) {
  const now = useNow();
  const { open } = useNavigator();
  const [isHandingOver, setIsHandingOver] = useState(false);
  return (
    <>
      {isMine && !event?.cancelledAt && (
        <IconButton
          icon="create-outline"
          label="Edit event"
          onPress={() => open('EditEvent', { eventId: draft.id })}
        />
      )}
      <MenuButton
        label="Event actions"
        actions={[
          {
            label: 'Duplicate',
            detail: 'Run it again on another day',
            icon: 'copy-outline',
            onPress: () => open('NewEvent', { copyOf: draft.id }),
          },
          isMine && {
            label: 'Hand over',
            icon: 'swap-horizontal-outline',
            onPress: () => setIsHandingOver(true),
          },
          isMine &&
            event &&
            isOn(event, now) && {
              label: 'Cancel event',
              icon: 'close-circle-outline',
              isDestructive: true,
              onPress: cancel.run,
            },
          isMine &&
            !event?.lastPlace && {
              label: 'Delete',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: remove.run,
            },
        ]}
      />
      {isHandingOver && (
        <HandOverSheet collection="events" draft={draft} onClose={() => setIsHandingOver(false)} />
      )}
    </>
  );
}
