import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is in view, Android's back button does this instead of leaving it. */
export function useHardwareBack(onBack: (() => void) | null) {
  const isWanted = useIsFocused() && onBack !== null && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => onBack?.());
  // The newest listener is asked first, so listening anew would jump ahead of an open sheet.
  useEffect(() => {
    if (!isWanted) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isWanted]);
}
