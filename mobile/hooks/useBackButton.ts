import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is something to close, Android's back button closes it instead of leaving. */
export function useBackButton(close: (() => void) | null): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (!close || !focused || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => listener.remove();
  }, [close, focused]);
}
