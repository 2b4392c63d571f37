import { useState } from 'react';

import { MemberPicker } from '@/components/team/MemberField';
import { IconButton, MenuButton } from '@/components/ui';
import { SECTIONS } from '@/constants/sections';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useIsOnline } from '@/hooks/core/useStore';

interface Props {
  contactId: string;
  hasPhone: boolean;
  assigneeId: string | null;
  onAssign: (memberId: string | null) => unknown;
}

export function ConversationActions({ contactId, hasPhone, assigneeId, onAssign }: Props) {
  const { open } = useNavigator();
  const isOnline = useIsOnline();
  const [isAssigning, setIsAssigning] = useState(false);
  return (
    <>
      <IconButton
        icon="person-outline"
        label="Open contact"
        onPress={() => open('ContactDetail', { contactId })}
      />
      <MenuButton
        label="Conversation actions"
        actions={[
          { label: 'Assign', icon: 'person-add-outline', onPress: () => setIsAssigning(true) },
          {
            label: 'Create task',
            icon: SECTIONS.tasks.icon,
            onPress: () => open('TaskForm', { contactId }),
          },
          hasPhone && {
            label: 'Call',
            icon: SECTIONS.calls.icon,
            disabled: !isOnline,
            onPress: () => open('Dialer', { contactId }),
          },
        ]}
      />
      {isAssigning && (
        <MemberPicker
          title="Assign to"
          value={assigneeId}
          nobody={{ label: 'Nobody', onPick: () => onAssign(null) }}
          onPick={onAssign}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </>
  );
}
