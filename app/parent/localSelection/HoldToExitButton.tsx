import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { useTheme } from '../../ui/theme';
import { useParentClient } from '../ParentClientContext';
import { ExitButton } from './ExitButton';
import { exitLocalSelection } from './localSelection';

/** Longer than the 2 seconds for which a child may hold an ordinary tap. */
const HOLD_DURATION_MS = 3000;

/** A custom action and not activate, so that a child who uses assistive technology stays too. */
const ACCESSIBILITY_ACTIONS = [{ name: 'exit', label: 'Leave the menu' }];

export function HoldToExitButton(): ReactElement {
  const client = useParentClient();
  const { colors } = useTheme();
  const [progress] = useState(() => new Animated.Value(0));
  const [hasFailed, setHasFailed] = useState(false);

  function startProgress(): void {
    Animated.timing(progress, {
      toValue: 1,
      duration: HOLD_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
  }

  function exitSelection(): void {
    exitLocalSelection(client).catch((error: unknown) => {
      client.services.logger.logError('Exiting the local selection failed', error);
      setHasFailed(true);
    });
  }

  return (
    <ExitButton
      icon={Lock}
      label={hasFailed ? 'Hold to try again' : 'Hold to leave'}
      accessibilityHint="For grown-ups. Hold for 3 seconds, or use the Leave the menu action."
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={exitSelection}
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={exitSelection}
      onPressIn={startProgress}
      onPressOut={() => progress.setValue(0)}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.progress,
          { backgroundColor: colors.plateEdge, transform: [{ scaleX: progress }] },
        ]}
      />
    </ExitButton>
  );
}

const styles = StyleSheet.create({
  progress: { transformOrigin: 'left' },
});
