import { memo, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DragList from 'react-native-draglist';

import { BottomClearance, Button, EmptyState } from '@/components/ui';
import { space } from '@/constants/theme';
import { formOf, MAX_BLOCKS } from '@/domain/pages/blocks';
import type { Block } from '@/domain/pages/types';
import type { BlockTools } from '@/hooks/usePageEditor';

import { AddBlockSheet } from './AddBlockSheet';
import { BlockRow } from './BlockRow';

interface Props {
  blocks: Block[];
  tools: BlockTools;
  isForEvent: boolean;
  /** It stays mounted under an open block, to keep its scroll position. */
  isCovered: boolean;
}

function List({ blocks, tools, isForEvent, isCovered }: Props) {
  const paddingBottom = useContext(BottomClearance);
  const [addAt, setAddAt] = useState<number | null>(null);
  const count = blocks.length;
  const hasForm = formOf({ blocks }) !== null;
  const shared = { count, tools, isForEvent, hasForm, onAddAt: setAddAt };
  const isFull = count >= MAX_BLOCKS;
  const add = {
    label: isFull ? `A page holds ${MAX_BLOCKS} blocks` : 'Add a block',
    onPress: () => setAddAt(count),
  };

  return (
    <View aria-hidden={isCovered} style={styles.fill}>
      <DragList
        data={blocks}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index, isActive, onDragStart, onDragEnd }) => (
          <BlockRow
            {...shared}
            block={item}
            index={index}
            isDragged={isActive}
            onGrab={onDragStart}
            onRelease={onDragEnd}
          />
        )}
        onReordered={(from, to) => {
          const moved = blocks[from];
          if (moved) tools.move(moved.id, to);
        }}
        ListEmptyComponent={
          <EmptyState
            icon="layers-outline"
            title="This page is empty"
            text="Most pages start with a hero and end with a form."
            action={add}
          />
        }
        ListFooterComponent={
          count > 0 ? <Button {...add} kind="secondary" icon="add" disabled={isFull} /> : null
        }
        initialNumToRender={MAX_BLOCKS}
        containerStyle={styles.fill}
        contentContainerStyle={[styles.list, { paddingBottom }]}
      />
      {addAt !== null && (
        <AddBlockSheet
          hasForm={hasForm}
          onPick={(type) => tools.add(type, addAt)}
          onClose={() => setAddAt(null)}
        />
      )}
    </View>
  );
}

/** While it is covered it is not redrawn, so typing costs the same in a page of any length. */
export const BlockList = memo(List, (before, after) => before.isCovered && after.isCovered);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { flexGrow: 1, padding: space.lg, paddingTop: space.xs },
});
