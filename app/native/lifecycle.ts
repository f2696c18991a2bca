import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Lifecycle } from '../services/Lifecycle';

export const lifecycle: Lifecycle = {
  isForeground,
  addForegroundListener(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() === wasForeground) return;
      wasForeground = isForeground();
      listener(wasForeground);
    });
    return () => subscription.remove();
  },
  hideSplashScreen: () => void BootSplash.hide({ fade: true }),
};

/** iOS is "inactive" under a system prompt or Control Center, where the app is still on screen. */
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}
