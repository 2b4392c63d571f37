import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { SECOND } from '@/domain/core/time';

import { describeError } from './errors';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

let isConfirming = false;

function show(type: 'success' | 'error', text: string, action?: ToastAction) {
  const needsTime = type === 'error' || action !== undefined;
  isConfirming = !needsTime;
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({
    type,
    text1: text,
    props: { action },
    visibilityTime: (needsTime ? 7 : 3) * SECOND,
  });
}

export function showDone(text: string, action?: ToastAction) {
  show('success', text, action);
}

/** A problem or an offer to undo stays for its full time. */
export function hideConfirmation() {
  if (isConfirming) Toast.hide();
}

export function showProblem(text: string) {
  show('error', text);
}

export function showError(error: unknown) {
  showProblem(describeError(error));
}
