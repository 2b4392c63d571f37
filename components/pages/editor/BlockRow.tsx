import { StyleSheet, View } from 'react-native';

import { Card, Column, Icon, IconTile, MenuButton, Text, Touchable } from '@/components/ui';
import { size, space } from '@/constants/theme';
import { BLOCK_LABELS, gistOf, MAX_BLOCKS } from '@/domain/pages/blocks';
import { problemsOfBlock } from '@/domain/pages/problems';
import { useSession } from '@/hooks/core/useSession';

import { blockActions, type BlockPlace } from './blockActions';
import { BLOCK_ICONS } from './blockKinds';

interface Props extends BlockPlace {
  hasForm: boolean;
  isDragged: boolean;
  onGrab: () => void;
  onRelease: () => void;
  onAddAt: (index: number) => void;
}

export function BlockRow({ hasForm, isDragged, onGrab, onRelease, onAddAt, ...place }: Props) {
  const { block, index, count, tools } = place;
  const { country } = useSession().workspace;
  const [problem] = problemsOfBlock(block, { country, hasForm });
  const label = BLOCK_LABELS[block.type];
  const adding = { icon: 'add', disabled: count >= MAX_BLOCKS } as const;

  return (
    <Card selected={isDragged} style={styles.row}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderGrant={onGrab}
        onResponderRelease={onRelease}
        onTouchCancel={onRelease}
        style={styles.handle}
      >
        <Icon name="reorder-two-outline" size={22} color="muted" />
      </View>
      <Touchable onPress={() => tools.open(block.id)} style={styles.summary}>
        <IconTile name={BLOCK_ICONS[block.type]} tone={problem ? 'amber' : 'brand'} />
        <Column gap="none" fill>
          <Text variant="label">{label}</Text>
          <Text variant="small" color={problem ? 'amber' : 'muted'} numberOfLines={problem ? 2 : 1}>
            {problem?.message ?? gistOf(block)}
          </Text>
        </Column>
      </Touchable>
      <MenuButton
        label={`${label} actions`}
        actions={[
          { ...adding, label: 'Add a block above', onPress: () => onAddAt(index) },
          { ...adding, label: 'Add a block below', onPress: () => onAddAt(index + 1) },
          ...blockActions(place),
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, marginBottom: space.sm },
  handle: {
    userSelect: 'none',
    width: size.touch,
    height: size.touch + space.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
});
