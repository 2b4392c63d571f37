import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

import { radius } from '@/constants/theme';
import type { EventView, PageContent } from '@/domain/pages/types';
import type { Brand } from '@/domain/workspaces/types';
import { useEnvironment } from '@/hooks/core/useEnvironment';
import { makeStyles } from '@/hooks/core/useTheme';
import { usePageHtml } from '@/hooks/usePages';

const PAGE_WIDTH = 1100;

interface Props {
  content: PageContent;
  event?: EventView | null;
  /** For trying on a brand that is not saved yet. */
  brand?: Brand;
}

function Miniature({ content, event = null, brand }: Props) {
  const { HtmlView } = useEnvironment().device;
  return <HtmlView html={usePageHtml(content, event, brand)} pageWidth={PAGE_WIDTH} />;
}

/** The top of a page as a desktop shows it. A covered screen gives up its web views. */
export function PageThumbnail(props: Props) {
  const styles = useStyles();
  const isInView = useIsFocused();
  return (
    <View aria-hidden style={styles.frame}>
      {isInView && <Miniature {...props} />}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  frame: {
    width: '100%',
    aspectRatio: 16 / 10,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.track,
  },
}));
