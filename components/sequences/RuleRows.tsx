import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, Row, Text } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { space } from '@/constants/theme';
import type { Goal, Trigger } from '@/domain/sequences/types';
import { ruleLabel } from '@/domain/sequences/wording';
import { useDocument } from '@/hooks/core/useDocument';

import { RULE_ICONS } from './looks';

interface Removable {
  onRemove?: (() => unknown) | false;
}

export function FactRow({ icon, text, onRemove }: Removable & { icon: IconName; text: string }) {
  return (
    <Row gap="md" style={styles.row}>
      <Icon name={icon} color="primary" />
      <Text fill>{text}</Text>
      {onRemove && (
        <View style={styles.remove}>
          <IconButton icon="close" color="muted" label={`Remove: ${text}`} onPress={onRemove} />
        </View>
      )}
    </Row>
  );
}

export function RuleRow({ rule, onRemove }: Removable & { rule: Trigger | Goal }) {
  const event = useDocument('events', 'eventId' in rule ? rule.eventId : null).value;
  const title = event === null ? 'a deleted event' : event && `“${event.content.title}”`;
  return <FactRow icon={RULE_ICONS[rule.kind]} text={ruleLabel(rule, title)} onRemove={onRemove} />;
}

export function FormRow({ pageId, onRemove }: Removable & { pageId: string }) {
  const page = useDocument('pages', pageId).value;
  const title = page ? `“${page.content.title}”` : 'a page';
  const note = page && !page.live?.isPublished ? ' (not published)' : '';
  const text = `Submits the form on ${title}${note}`;
  return <FactRow icon={RULE_ICONS.form} text={text} onRemove={onRemove} />;
}

export function ByHandRow() {
  return <FactRow icon="hand-left-outline" text="Is enrolled manually" />;
}

const styles = StyleSheet.create({
  row: { minHeight: space.xxl },
  // The button's target reaches into the card's padding, so that rows with and without it align.
  remove: { marginVertical: -space.md, marginRight: -space.sm },
});
