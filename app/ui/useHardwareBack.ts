import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls onBack instead of the default action of Android's Back. null keeps the default. */
export function useHardwareBack(onBack: (() => void) | null): void {
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return onBack !== null;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);
}
