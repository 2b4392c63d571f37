import { memo, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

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
  const scroller = useAnimatedRef<Animated.ScrollView>();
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
    <Animated.ScrollView
      ref={scroller}
      aria-hidden={isCovered}
      contentContainerStyle={[styles.list, { paddingBottom }]}
    >
      {count === 0 ? (
        <EmptyState
          icon="layers-outline"
          title="This page is empty"
          text="Most pages start with a hero and end with a form."
          action={add}
        />
      ) : (
        <>
          <Sortable.Grid
            data={blocks}
            renderItem={({ item, index }) => <BlockRow {...shared} block={item} index={index} />}
            onDragEnd={({ key, toIndex }) => tools.move(key, toIndex)}
            scrollableRef={scroller}
            rowGap={space.sm}
            activeItemScale={1.02}
            dragActivationDelay={0}
            overDrag="vertical"
            customHandle
          />
          <Button {...add} kind="secondary" icon="add" disabled={isFull} />
        </>
      )}
      {addAt !== null && (
        <AddBlockSheet
          hasForm={hasForm}
          onPick={(type) => tools.add(type, addAt)}
          onClose={() => setAddAt(null)}
        />
      )}
    </Animated.ScrollView>
  );
}

/** While it is covered it is not redrawn, so typing costs the same in a page of any length. */
export const BlockList = memo(List, (before, after) => before.isCovered && after.isCovered);

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs },
});
