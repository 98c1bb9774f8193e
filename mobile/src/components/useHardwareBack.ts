import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { PressHandler } from './Touchable';

/** Makes Android's back button do what a screen's own Back does, such as returning one step. */
export function useHardwareBack(onBack: PressHandler | null | undefined): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!navigation?.isFocused()) return false;
      onBack();
      return true;
    });
    return () => presses.remove();
  }, [navigation, onBack]);
}
