import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

interface ExitBlocker {
  /** Whether a navigation is waiting for resumeExit or cancelExit. */
  isBlocked: boolean;
  resumeExit: () => void;
  cancelExit: () => void;
  /** Lets every later navigation through. */
  allowExit: () => void;
}

/** While isEnabled, holds back any navigation that would remove the screen. */
export function useExitBlocker(isEnabled: boolean): ExitBlocker {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isExitAllowedRef = useRef(false);

  usePreventRemove(isEnabled, ({ data }) => {
    if (isExitAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  return {
    isBlocked: blockedAction !== null,
    resumeExit() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelExit: () => setBlockedAction(null),
    allowExit() {
      isExitAllowedRef.current = true;
    },
  };
}
