import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { radius, size, space } from '@/constants/theme';
import { useKeyboardHeight } from '@/hooks/core/useKeyboardHeight';
import { makeStyles } from '@/hooks/core/useTheme';
import type { ToastAction } from '@/services/toast';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ToastProps = ToastConfigParams<{ action?: ToastAction }>;

function ToastCard({ type, text1, props: { action }, isVisible, hide }: ToastProps) {
  const styles = useStyles();
  if (!isVisible) return null;
  const isError = type === 'error';
  return (
    <Row role="alert" gap="md" style={[styles.toast, isError && styles.error]}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'red' : 'barAccent'}
      />
      <Text color={isError ? 'red' : 'onBar'} style={styles.text} fill>
        {text1}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="strong" color="barAccent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const drawToast = (toast: ToastProps) => <ToastCard {...toast} />;
const config = { success: drawToast, error: drawToast };

/** Toasts float clear of the pill bar, of a form's save button and of the keyboard. */
export function ToastHost() {
  const bottomOffset = useSafeAreaInsets().bottom + size.pillBar + 2 * size.pillBarInset;
  const styles = useStyles();
  // The library avoids the keyboard only on iOS, and an Android window no longer shrinks for it.
  const bottom = useKeyboardHeight();
  return (
    <View style={[StyleSheet.absoluteFill, styles.host, { bottom }]}>
      <Toast config={config} position="bottom" bottomOffset={bottomOffset} avoidKeyboard={false} />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  host: { pointerEvents: 'box-none' },
  toast: {
    width: '92%',
    maxWidth: 480,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: palette.bar,
  },
  error: { backgroundColor: palette.tones.red.fill, borderWidth: 1, borderColor: palette.danger },
  text: { paddingVertical: space.md + 2 },
}));
