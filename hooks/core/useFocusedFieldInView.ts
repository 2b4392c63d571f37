import { useEffect, useRef } from 'react';
import {
  TextInput,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { space } from '@/constants/theme';

/**
 * Props for a scroll view whose screen shrinks for the keyboard. The screen's footer rides on top
 * of the keyboard, so it is the view's own lower edge that the focused field has to clear.
 */
export function useFocusedFieldInView() {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      ref.current?.getNativeScrollRef()?.measureInWindow((left, top, width, height) => {
        field?.measureInWindow((fieldLeft, fieldTop, _fieldWidth, fieldHeight) => {
          const isInThisPane = fieldLeft >= left && fieldLeft < left + width;
          const hidden = fieldTop + fieldHeight + space.xxl - (top + height);
          if (isInThisPane && hidden > 0) ref.current?.scrollTo({ y: offset.current + hidden });
        });
      });
    });
    return () => subscription.remove();
  }, []);

  return {
    ref,
    scrollEventThrottle: 32,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      offset.current = nativeEvent.contentOffset.y;
    },
  };
}
