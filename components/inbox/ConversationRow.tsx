import { View } from 'react-native';

import { Avatar, Card, Column, Dot, Icon, Row, Text } from '@/components/ui';
import { CHANNEL_ICONS } from '@/constants/icons';
import { radius, space } from '@/constants/theme';
import { CHANNEL_LABELS, type Conversation } from '@/domain/messages/types';
import { useFormat } from '@/hooks/core/useFormat';
import { makeStyles } from '@/hooks/core/useTheme';
import { useMemberName } from '@/hooks/useMembers';

interface Props {
  conversation: Conversation;
  selected: boolean;
  onPress: () => void;
}

export function ConversationRow({ conversation, selected, onPress }: Props) {
  const { contactName, channel, snippet, isUnread, assigneeId, lastMessageAt } = conversation;
  const styles = useStyles();
  const when = useFormat().recent(lastMessageAt);
  const assignee = useMemberName(assigneeId) ?? (assigneeId ? 'Assigned' : 'Unassigned');
  const spoken = [contactName, isUnread && 'unread', CHANNEL_LABELS[channel], snippet, when];

  return (
    <Card
      label={[...spoken, assignee].filter(Boolean).join(', ')}
      selected={selected}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap="md" align="flex-start">
        <View>
          <Avatar name={contactName} />
          <View style={styles.channel}>
            <Icon name={CHANNEL_ICONS[channel]} size={13} color="primary" />
          </View>
        </View>
        <Column style={styles.lines} fill>
          <Row>
            <Text variant="strong" numberOfLines={1} style={!isUnread && styles.medium} fill>
              {contactName}
            </Text>
            <Text variant="caption" color={isUnread ? 'primary' : 'muted'}>
              {when}
            </Text>
          </Row>
          <Row>
            <Text
              color={isUnread ? 'text' : 'muted'}
              numberOfLines={1}
              style={isUnread && styles.medium}
              fill
            >
              {snippet}
            </Text>
            {isUnread && <Dot color="green" size={10} />}
          </Row>
          <Row gap="xs">
            <Icon name={assigneeId ? 'person' : 'person-outline'} size={12} color="muted" />
            <Text variant="caption" color="muted" numberOfLines={1} style={styles.medium}>
              {assignee}
            </Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = makeStyles((palette) => ({
  card: { paddingVertical: space.md },
  lines: { gap: 2 },
  medium: { fontWeight: '500' },
  channel: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xs - 2,
    padding: 3,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
