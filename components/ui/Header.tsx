import { useContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, typography } from '@/constants/theme';
import { PaneContext, useNavigator } from '@/hooks/core/useNavigator';
import { makeStyles } from '@/hooks/core/useTheme';

import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

const TEXT_HEIGHT = typography.title.lineHeight + typography.small.lineHeight;

export interface HeaderProps {
  title: string;
  subtitle?: string | null;
  /** Buttons at the right. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, actions }: HeaderProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { place } = useContext(PaneContext);
  const { back } = useNavigator();
  // Every header has room for two lines, so that those of a tablet's two panes line up.
  const minHeight = top + TEXT_HEIGHT * useWindowDimensions().fontScale + space.lg;
  return (
    <Row gap="md" style={[styles.header, { paddingTop: top, minHeight }]}>
      {place === 'stacked' && (
        <IconButton kind="soft" icon="arrow-back" label="Back" onPress={back} />
      )}
      {place === 'besideList' && (
        <IconButton kind="soft" icon="close" label="Back" onPress={back} />
      )}
      <Column gap="none" fill>
        <Text variant={place === 'list' ? 'title' : 'heading'} role="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row gap="xs">{actions}</Row>
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({
  header: {
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
    backgroundColor: palette.card,
  },
}));
