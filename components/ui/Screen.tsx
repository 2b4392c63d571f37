import { createContext, useContext, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/constants/icons';
import { radius, size, space } from '@/constants/theme';
import { FieldScrollingContext, useFieldScrolling } from '@/hooks/core/useFieldScrolling';
import type { Loadable } from '@/hooks/core/useLive';
import { PaneContext } from '@/hooks/core/useNavigator';
import { useKeyboardHeight } from '@/hooks/core/useKeyboardHeight';
import { makeStyles, useLayout } from '@/hooks/core/useTheme';

import { Header, type HeaderProps } from './Header';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Loaded } from './States';
import { Touchable } from './Touchable';

/** How much room scrolling content leaves at its end for whatever floats over it. */
export const BottomClearance = createContext<number>(space.lg);

interface ScreenProps extends HeaderProps {
  /** Stays under the header: a search field, chips or segments. */
  toolbar?: ReactNode;
  /** Stays at the bottom and above the keyboard: a save button or a composer. */
  footer?: ReactNode;
  /** The round green button. */
  create?: { label: string; onPress: () => unknown; icon?: IconName; disabled?: boolean };
  children: ReactNode;
}

/** The frame of every screen. Fill it with a `PagedList` or a `ScrollBody`. */
export function Screen({ toolbar, footer, create, children, ...header }: ScreenProps) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isTyping = keyboardHeight > 0;
  const hasPillBar = useContext(PaneContext).place === 'list' && !isTablet && !isTyping;
  const homeBar = isTyping ? 0 : insets.bottom;
  const floor =
    (footer ? 0 : homeBar) + (hasPillBar ? size.pillBar + size.pillBarInset : 0) + space.lg;

  return (
    <View style={[styles.screen, { paddingBottom: keyboardHeight }]}>
      <Header {...header} />
      {toolbar && (
        <Column gap="xs" style={[styles.column, styles.toolbar]}>
          {toolbar}
        </Column>
      )}
      <View style={styles.body}>
        <BottomClearance value={floor + (create ? size.createButton + space.lg : 0)}>
          {children}
        </BottomClearance>
        {create && (
          <Touchable
            aria-label={create.label}
            disabled={create.disabled}
            onPress={create.onPress}
            style={[styles.create, { bottom: floor }]}
          >
            <Icon name={create.icon ?? 'add'} size={28} color="onPrimary" />
          </Touchable>
        )}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: homeBar + space.md }]}>
          <Column gap="sm" style={styles.column}>
            {footer}
          </Column>
        </View>
      )}
    </View>
  );
}

/** A scrolling column of cards or fields, which keeps the focused field clear of the keyboard. */
export function ScrollBody(props: { submitCount?: number; children: ReactNode }) {
  const { scrollRef, scrollProps, scrolling } = useFieldScrolling(props.submitCount ?? 0);
  const styles = useStyles();
  const paddingBottom = useContext(BottomClearance);
  return (
    <ScrollView
      ref={scrollRef}
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.scrollContent, { paddingBottom }]}
    >
      <FieldScrollingContext value={scrolling}>{props.children}</FieldScrollingContext>
    </ScrollView>
  );
}

interface LoadedScreenProps<Value> {
  /** The header's title until the value is here. */
  title: string;
  source: Loadable<Value | null>;
  noun: string;
  children: (value: Value) => ReactNode;
}

/** For a screen about one record: `children` draws the whole screen once the record is here. */
export function LoadedScreen<Value>({ title, ...loaded }: LoadedScreenProps<Value>) {
  const { value } = loaded.source;
  if (value !== undefined && value !== null) return loaded.children(value);
  return (
    <Screen title={title}>
      <Loaded {...loaded} />
    </Screen>
  );
}

const useStyles = makeStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  body: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    paddingHorizontal: space.lg,
  },
  toolbar: { paddingTop: space.md, paddingBottom: space.xs },
  scrollContent: { flexGrow: 1, gap: space.md, paddingTop: space.lg },
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.card,
  },
  create: {
    position: 'absolute',
    right: space.lg,
    width: size.createButton,
    height: size.createButton,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.primary,
  },
}));
