import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EnrollSheet } from '@/components/sequences/EnrollSheet';
import { Card, IconTile, Text, Touchable } from '@/components/ui';
import { CHANNEL_ICONS, type IconName } from '@/constants/icons';
import { SECTIONS } from '@/constants/sections';
import { space } from '@/constants/theme';
import type { Contact } from '@/domain/contacts/types';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useIsOnline } from '@/hooks/core/useStore';

interface ActionProps {
  label: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
}

function Action({ label, icon, ...touch }: ActionProps) {
  return (
    <Touchable {...touch} aria-label={label} style={styles.action}>
      <IconTile name={icon} />
      <Text variant="caption" color="softText" centered>
        {label}
      </Text>
    </Touchable>
  );
}

export function ActionGrid({ contact: { id: contactId, phone, email } }: { contact: Contact }) {
  const { open } = useNavigator();
  const isOnline = useIsOnline();
  const [isEnrolling, setIsEnrolling] = useState(false);
  return (
    <Card style={styles.grid}>
      <Action
        label="Call"
        icon={CHANNEL_ICONS.call}
        disabled={!phone || !isOnline}
        onPress={() => open('Dialer', { contactId })}
      />
      <Action
        label="Text"
        icon={CHANNEL_ICONS.sms}
        disabled={!phone}
        onPress={() => open('Conversation', { contactId, channel: 'sms' })}
      />
      <Action
        label="Email"
        icon={CHANNEL_ICONS.email}
        disabled={!email}
        onPress={() => open('Conversation', { contactId, channel: 'email' })}
      />
      <Action
        label="Book call"
        icon={SECTIONS.calendar.icon}
        onPress={() => open('BookCall', { contactId })}
      />
      <Action
        label="Payment link"
        icon={SECTIONS.payments.icon}
        disabled={!isOnline}
        onPress={() => open('NewPaymentLink', { contactId })}
      />
      <Action
        label="Ask for review"
        icon={SECTIONS.reviews.icon}
        onPress={() => open('NewReviewRequest', { contactId })}
      />
      <Action label="Enroll" icon={SECTIONS.sequences.icon} onPress={() => setIsEnrolling(true)} />
      <Action
        label="Create task"
        icon={SECTIONS.tasks.icon}
        onPress={() => open('TaskForm', { contactId })}
      />
      {isEnrolling && <EnrollSheet contactId={contactId} onClose={() => setIsEnrolling(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: 0 },
  action: {
    width: '25%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
});
