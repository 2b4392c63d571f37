import { useCallback, useMemo, useState } from 'react';

import { BLOCK_LABELS, newBlock } from '@/domain/pages/blocks';
import { insertBlock, moveBlock, patchBlock, removeBlock } from '@/domain/pages/editing';
import { NO_HISTORY, remember, stepBack, stepForward, type History } from '@/domain/pages/history';
import type { Block, BlockType, PageContent } from '@/domain/pages/types';
import { newId } from '@/services/ids';
import { showDone } from '@/services/toast';

import type { DraftHandle } from './useDrafts';

export type EditorTab = 'blocks' | 'page' | 'preview';

/** Name the `typedField` when typing, so that a run of keystrokes is undone as one. */
export type ChangePage = (
  update: (content: PageContent) => PageContent,
  typedField?: string,
) => void;

export interface BlockTools {
  open: (blockId: string | null) => void;
  add: (type: BlockType, index: number) => void;
  duplicate: (block: Block, index: number) => void;
  move: (blockId: string, to: number) => void;
  remove: (block: Block, index: number) => void;
  patch: (blockId: string, patch: object, typedField?: string) => void;
}

function useUndoableEdits(edit: DraftHandle<'pages'>['edit'], content: PageContent) {
  const [history, setHistory] = useState<History<PageContent>>(NO_HISTORY);

  const change = useCallback<ChangePage>(
    (update, typedField) =>
      edit((before) => {
        const after = update(before);
        const typing = typedField ? { field: typedField, at: Date.now() } : null;
        if (after !== before) setHistory((known) => remember(known, before, typing));
        return after;
      }),
    [edit],
  );

  function take(step: ReturnType<typeof stepBack<PageContent>>) {
    if (!step) return;
    setHistory(step.history);
    edit(() => step.value);
  }

  return {
    change,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    undo: () => take(stepBack(history, content)),
    redo: () => take(stepForward(history, content)),
  };
}

/** What the editor shows and can do. `change` and `tools` never change their identity. */
export function usePageEditor(edit: DraftHandle<'pages'>['edit'], content: PageContent) {
  const edits = useUndoableEdits(edit, content);
  const [tab, setTab] = useState<EditorTab>('blocks');
  const [openId, setOpenId] = useState<string | null>(null);
  const { change } = edits;

  const tools = useMemo((): BlockTools => {
    function open(blockId: string | null) {
      setTab('blocks');
      setOpenId(blockId);
    }
    function insert(block: Block, index: number) {
      change((page) => insertBlock(page, index, block));
      open(block.id);
    }
    return {
      open,
      add: (type, index) => insert({ ...newBlock(type), id: newId() }, index),
      duplicate: (block, index) => insert({ ...block, id: newId() }, index + 1),
      move: (blockId, to) => change((page) => moveBlock(page, blockId, to)),
      remove(block, index) {
        change((page) => removeBlock(page, block.id));
        const putBack = () => change((page) => insertBlock(page, index, block));
        showDone(`${BLOCK_LABELS[block.type]} deleted`, { label: 'Put back', onPress: putBack });
      },
      patch: (blockId, patch, typedField) =>
        change((page) => patchBlock(page, blockId, patch), typedField && blockId + typedField),
    };
  }, [change]);

  const openBlock = content.blocks.find(({ id }) => id === openId) ?? null;
  return { ...edits, content, tools, tab, setTab, openBlock };
}

export type PageEditing = ReturnType<typeof usePageEditor>;
