import { MAX_BLOCKS } from '@/domain/pages/blocks';
import type { Block } from '@/domain/pages/types';
import type { BlockTools } from '@/hooks/usePageEditor';

import type { Tool } from '../ToolRow';

export interface BlockPlace {
  block: Block;
  index: number;
  count: number;
  isForEvent: boolean;
  tools: BlockTools;
}

/** A page has at most one form and one event block, and an event's page cannot lose either. */
export function blockActions({ block, index, count, isForEvent, tools }: BlockPlace): Tool[] {
  const isOneOfAKind = block.type === 'form' || block.type === 'event';
  return [
    {
      label: 'Move up',
      icon: 'arrow-up',
      disabled: index === 0,
      onPress: () => tools.move(block.id, index - 1),
    },
    {
      label: 'Move down',
      icon: 'arrow-down',
      disabled: index === count - 1,
      onPress: () => tools.move(block.id, index + 1),
    },
    {
      label: 'Duplicate',
      icon: 'copy-outline',
      disabled: isOneOfAKind || count >= MAX_BLOCKS,
      onPress: () => tools.duplicate(block, index),
    },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      disabled: isOneOfAKind && isForEvent,
      onPress: () => tools.remove(block, index),
    },
  ];
}
