import { useEffect, useState, type ReactNode } from 'react';
import { Animated, ScrollView, useWindowDimensions } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, space } from '@/constants/theme';
import { useKeyboardHeight } from '@/hooks/core/useKeyboardHeight';
import { makeStyles, useLayout } from '@/hooks/core/useTheme';

import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

const RISE = { from: 48, duration: 180 };
const TALL_HEIGHT = 640;

interface Props {
  title: string;
  onClose: () => void;
  /** Turn off when the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** Keeps one height while a search narrows the content. */
  tall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet on a phone and a centered one on a tablet. It is open while it is mounted. */
export function Sheet({ title, onClose, scroll = true, tall, footer, children }: Props) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const [translateY] = useState(() => new Animated.Value(RISE.from));

  useEffect(() => {
    const rise = { toValue: 0, duration: RISE.duration, useNativeDriver: true };
    Animated.timing(translateY, rise).start();
  }, [translateY]);

  // Paper's modal wraps its content in a layer that does not shrink, so the sheet sizes itself.
  const maxHeight = window.height - insets.top - keyboardHeight - space.xl;
  const box = { maxHeight, height: tall ? TALL_HEIGHT : undefined };
  const width = Math.min(window.width, size.sheet);
  const paddingBottom = space.lg + (isTablet || keyboardHeight > 0 ? 0 : insets.bottom);
  return (
    <Overlay>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={[isTablet ? styles.centered : styles.atBottom, { marginBottom: keyboardHeight }]}
        contentContainerStyle={styles.frame}
      >
        <Animated.View
          style={[
            styles.sheet,
            isTablet && styles.rounded,
            { ...box, width, paddingBottom, transform: [{ translateY }] },
          ]}
        >
          <Row style={styles.header}>
            <Text variant="heading" role="heading" fill>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <Column style={[styles.content, styles.shrink]}>{children}</Column>
          )}
          {footer && <Column style={styles.footer}>{footer}</Column>}
        </Animated.View>
      </Modal>
    </Overlay>
  );
}

const useStyles = makeStyles((palette) => ({
  atBottom: { justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  frame: { alignSelf: 'center', shadowOpacity: 0 },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  rounded: { borderRadius: radius.sheet },
  header: { paddingLeft: space.lg + space.xs, paddingRight: space.sm, paddingVertical: space.md },
  content: { gap: space.md, paddingHorizontal: space.lg },
  shrink: { flexGrow: 1, flexShrink: 1 },
  footer: { paddingHorizontal: space.lg, paddingTop: space.md },
}));
