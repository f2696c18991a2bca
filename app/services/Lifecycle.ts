import type { Unsubscribe } from './Unsubscribe';

export interface Lifecycle {
  isForeground(): boolean;
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Called when the first screen has rendered. Further calls have no effect. */
  hideSplashScreen(): void;
}
