import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button calls `onBackPress` instead of navigating. The last one enabled wins. */
export function useBackPress(isEnabled: boolean, onBackPress: () => void): void {
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
