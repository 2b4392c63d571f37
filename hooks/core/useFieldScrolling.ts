import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
} from 'react';
import {
  Keyboard,
  TextInput,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type View,
} from 'react-native';

import { space } from '@/constants/theme';

type Measurable = Pick<View, 'measureInWindow'>;

interface FieldScrolling {
  submitCount: number;
  reveal: (view: Measurable | null) => void;
  revealError: (field: Measurable | null) => void;
}

export const FieldScrollingContext = createContext<FieldScrolling | null>(null);

/**
 * Lets a scroll view bring the focused field, and after a submit the first one with an error, into
 * sight. A screen shrinks for the keyboard, so it is the view's own edges that a field must clear.
 */
export function useFieldScrolling(submitCount: number) {
  const scrollRef = useRef<ScrollView>(null);
  const offset = useRef(0);
  const lastRevealedSubmit = useRef(0);

  const reveal = useCallback((field: Measurable | null) => {
    scrollRef.current?.getNativeScrollRef()?.measureInWindow((left, top, width, height) => {
      field?.measureInWindow((fieldLeft, fieldTop, _fieldWidth, fieldHeight) => {
        const isInThisPane = fieldLeft >= left && fieldLeft < left + width;
        const roomAbove = fieldTop - top - space.lg;
        const hiddenBelow = Math.max(fieldTop + fieldHeight + space.xxl - (top + height), 0);
        const y = offset.current + Math.min(roomAbove, hiddenBelow);
        if (isInThisPane) scrollRef.current?.scrollTo({ y });
      });
    });
  }, []);

  // The view shrinks before the keyboard is up on iOS, and after it on Android.
  const revealFocused = useCallback(() => {
    if (Keyboard.isVisible()) reveal(TextInput.State.currentlyFocusedInput());
  }, [reveal]);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocused);
    return () => subscription.remove();
  }, [revealFocused]);

  const scrolling = useMemo<FieldScrolling>(
    () => ({
      submitCount,
      reveal,
      revealError(field) {
        if (lastRevealedSubmit.current < submitCount) reveal(field);
        lastRevealedSubmit.current = submitCount;
      },
    }),
    [submitCount, reveal],
  );

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    offset.current = nativeEvent.contentOffset.y;
  }

  const scrollProps = { onScroll, onLayout: revealFocused, scrollEventThrottle: 32 };
  return { scrollRef, scrollProps, scrolling };
}

/** The ref for a field's frame. */
export function useRevealedOnError(hasError: boolean) {
  const ref = useRef<View>(null);
  const scrolling = useContext(FieldScrollingContext);
  const afterSubmit = useEffectEvent(() => {
    if (hasError) scrolling?.revealError(ref.current);
  });
  useEffect(() => afterSubmit(), [scrolling?.submitCount]);
  return ref;
}
