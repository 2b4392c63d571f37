import { View } from 'react-native';

import { IconButton, optionsOf, Row, Segments } from '@/components/ui';
import { size, space } from '@/constants/theme';
import { formOf } from '@/domain/pages/blocks';
import type { EventView, Page } from '@/domain/pages/types';
import { makeStyles, useLayout } from '@/hooks/core/useTheme';
import type { EditorTab, PageEditing } from '@/hooks/usePageEditor';
import type { PagePublishing } from '@/hooks/usePagePublishing';

import { PagePreview } from '../PagePreview';
import { BlockList } from './BlockList';
import { BlockPanel } from './BlockPanel';
import { PageSettings } from './PageSettings';

const TABS = optionsOf<EditorTab>({ blocks: 'Blocks', page: 'Page', preview: 'Preview' });
const TABS_BESIDE_PREVIEW = TABS.filter(({ value }) => value !== 'preview');

interface Props {
  page: Page;
  event: EventView | null;
  editor: PageEditing;
  publishing: PagePublishing;
}

function Blocks({ page, event, editor: { tools, openBlock }, publishing }: Props) {
  const styles = useStyles();
  const { blocks } = page.content;
  const isForEvent = event !== null;
  return (
    <View style={styles.fill}>
      <BlockList
        blocks={blocks}
        tools={tools}
        isForEvent={isForEvent}
        isCovered={openBlock !== null}
      />
      {openBlock && (
        <BlockPanel
          key={openBlock.id}
          block={openBlock}
          index={blocks.indexOf(openBlock)}
          count={blocks.length}
          tools={tools}
          isForEvent={isForEvent}
          pageId={page.id}
          hasForm={formOf(page.content) !== null}
          hasTriedPublishing={publishing.hasTried}
        />
      )}
    </View>
  );
}

/** The controls, with the preview beside them on a tablet and a segment away on a phone. */
export function EditorPanes(props: Props) {
  const { page, event, editor, publishing } = props;
  const styles = useStyles();
  const { isTablet } = useLayout();
  const tab = isTablet && editor.tab === 'preview' ? 'blocks' : editor.tab;
  const preview = (
    <PagePreview
      content={page.content}
      event={event}
      shownBlockId={editor.openBlock?.id}
      onTapBlock={editor.tools.open}
    />
  );

  return (
    <Row gap="none" align="stretch" fill>
      <View style={isTablet ? styles.controls : styles.fill}>
        <Row gap="none" style={styles.toolbar}>
          <View style={styles.fill}>
            <Segments
              options={isTablet ? TABS_BESIDE_PREVIEW : TABS}
              value={tab}
              onChange={editor.setTab}
            />
          </View>
          <IconButton
            icon="arrow-undo-outline"
            label="Undo"
            disabled={!editor.canUndo}
            onPress={editor.undo}
          />
          <IconButton
            icon="arrow-redo-outline"
            label="Redo"
            disabled={!editor.canRedo}
            onPress={editor.redo}
          />
        </Row>
        {tab === 'blocks' && <Blocks {...props} />}
        {tab === 'page' && (
          <PageSettings
            page={page}
            event={event}
            change={editor.change}
            slugProblems={publishing.slugProblems}
          />
        )}
        {tab === 'preview' && preview}
      </View>
      {isTablet && <View style={styles.canvas}>{preview}</View>}
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({
  fill: { flex: 1 },
  controls: { width: size.listPane + space.xl },
  toolbar: { paddingVertical: space.md, paddingLeft: space.lg, paddingRight: space.sm },
  canvas: { flex: 1, backgroundColor: palette.track },
}));
