import { View } from 'react-native';

import { Chip, Column, Row } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import type { EventView, PageContent } from '@/domain/pages/types';
import { useEnvironment } from '@/hooks/core/useEnvironment';
import { useKeptState } from '@/hooks/core/useKeptState';
import { makeStyles } from '@/hooks/core/useTheme';
import { usePageHtml } from '@/hooks/usePages';
import { sectionIdOf } from '@/site/pages/scene';

const PHONE_WIDTH = 390;
const WIDTHS = [
  { label: 'Phone', icon: 'phone-portrait-outline', width: PHONE_WIDTH },
  { label: 'Desktop', icon: 'desktop-outline', width: 1200 },
] as const;

interface Props {
  content: PageContent;
  event?: EventView | null;
  shownBlockId?: string;
  onTapBlock?: (blockId: string) => void;
}

export function PagePreview({ content, event = null, shownBlockId, onTapBlock }: Props) {
  const styles = useStyles();
  const { HtmlView } = useEnvironment().device;
  const [pageWidth, setPageWidth] = useKeptState<number>('page preview width', PHONE_WIDTH);
  const html = usePageHtml(content, event);

  function tapSection(sectionId: string) {
    const block = content.blocks.find(({ id }) => sectionIdOf(id) === sectionId);
    if (block) onTapBlock?.(block.id);
  }

  return (
    <Column gap="xs" style={styles.preview} fill>
      <Row>
        {WIDTHS.map(({ label, icon, width }) => (
          <Chip
            key={label}
            label={label}
            description={`${label} width`}
            icon={icon}
            selected={width === pageWidth}
            onPress={() => setPageWidth(width)}
          />
        ))}
      </Row>
      <View style={[styles.frame, { maxWidth: pageWidth }]}>
        <HtmlView
          html={html}
          pageWidth={pageWidth}
          revealedId={shownBlockId && sectionIdOf(shownBlockId)}
          onTapSection={tapSection}
        />
      </View>
    </Column>
  );
}

const useStyles = makeStyles((palette) => ({
  preview: { alignItems: 'center', padding: space.lg, paddingTop: space.sm },
  frame: {
    flex: 1,
    width: '100%',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
