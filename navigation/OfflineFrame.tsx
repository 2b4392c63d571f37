import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Icon, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useIsOnline } from '@/hooks/core/useStore';
import { makeStyles } from '@/hooks/core/useTheme';

const NOTICE =
  "You're offline. Messages will send when you're back. Publishing, payments and calls are off.";

/** Shows the offline banner above every screen. It then takes the status bar's room for them. */
export function OfflineFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const insetsBelow = useMemo(
    () => (isOnline ? insets : { ...insets, top: 0 }),
    [isOnline, insets],
  );
  const padding = {
    paddingTop: insets.top + space.sm,
    paddingHorizontal: Math.max(insets.left, insets.right, space.lg),
  };
  return (
    <Column gap="none" fill>
      {!isOnline && (
        <Row role="alert" style={[styles.banner, padding]}>
          <Icon name="cloud-offline-outline" size={18} color="amber" />
          <Text variant="small" color="amber">
            {NOTICE}
          </Text>
        </Row>
      )}
      <SafeAreaInsetsContext value={insetsBelow}>{children}</SafeAreaInsetsContext>
    </Column>
  );
}

const useStyles = makeStyles((palette) => ({
  banner: {
    justifyContent: 'center',
    paddingBottom: space.sm,
    backgroundColor: palette.tones.amber.fill,
  },
}));
