import { useEffect, useState } from 'react';
import { Keyboard, Platform, type KeyboardEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const IS_ANDROID = Platform.OS === 'android';
// Android tells only once the keyboard has moved.
const SHOWS = IS_ANDROID ? 'keyboardDidShow' : 'keyboardWillShow';
const HIDES = IS_ANDROID ? 'keyboardDidHide' : 'keyboardWillHide';

const heightNow = () => (Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0);

/** How much of the window's lower edge the keyboard covers. */
export function useKeyboardHeight(): number {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(heightNow);

  useEffect(() => {
    function moveTo(next: number, event: KeyboardEvent) {
      if (!IS_ANDROID) Keyboard.scheduleLayoutAnimation(event);
      setHeight(next);
    }
    const subscriptions = [
      Keyboard.addListener(SHOWS, (event) => moveTo(event.endCoordinates.height, event)),
      Keyboard.addListener(HIDES, (event) => moveTo(0, event)),
      // A screen that opens while the keyboard is on its way out has missed the event above.
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android leaves its navigation bar out of the keyboard's height.
  return IS_ANDROID && height > 0 ? height + bottom : height;
}
