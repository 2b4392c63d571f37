import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Text, Wordmark } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFieldScrolling } from '@/hooks/core/useFieldScrolling';
import { useKeyboardHeight } from '@/hooks/core/useKeyboardHeight';
import { makeStyles } from '@/hooks/core/useTheme';

interface Props {
  title: string;
  text: string;
  children: ReactNode;
}

/** The frame of the screens that come before a workspace. */
export function WelcomeFrame({ title, text, children }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { scrollRef, scrollProps } = useFieldScrolling(0);
  return (
    <ScrollView
      ref={scrollRef}
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      style={[styles.screen, { marginBottom: keyboardHeight }]}
      contentContainerStyle={[
        styles.content,
        { paddingTop: top + space.xl, paddingBottom: bottom + space.xl },
      ]}
    >
      <Column gap="xl" style={styles.column}>
        <Wordmark />
        <Column gap="sm">
          <Text variant="display" role="heading">
            {title}
          </Text>
          <Text color="muted">{text}</Text>
        </Column>
        {children}
      </Column>
    </ScrollView>
  );
}

const useStyles = makeStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.card },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xl },
  column: { alignSelf: 'center', width: '100%', maxWidth: 440 },
}));
