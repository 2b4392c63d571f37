import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Icon, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useIsOnline } from '@/hooks/core/useStore';
import { makeStyles } from '@/hooks/core/useTheme';

/** Shows the offline banner above every screen. It then takes the status bar's room for them. */
export function OfflineFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const insetsBelow = useMemo(
    () => (isOnline ? insets : { ...insets, top: 0 }),
    [isOnline, insets],
  );
  return (
    <Column gap="none" fill>
      {!isOnline && (
        <Row role="alert" style={[styles.banner, { paddingTop: insets.top + space.sm }]}>
          <Icon name="cloud-offline-outline" size={18} color="amber" />
          <Text variant="small" color="amber">
            {
              "You're offline. Messages will send when you're back. Publishing, payments and calls are off."
            }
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
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    backgroundColor: palette.tones.amber.fill,
  },
}));
