import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Text } from './Text';
import { FADE_DURATION_MS, MIN_TARGET_SIZE, RADII, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';
import type { Banner } from './useBanner';
import { useReduceMotion } from './useReduceMotion';

/** Clears the tab bar, or a footer with one row of buttons. */
const BOTTOM_OFFSET = 92;

const TOAST_CONFIG: ToastConfig = {
  banner: ({ isVisible, props, hide }: ToastConfigParams<Banner>) =>
    isVisible && <BannerView {...props} onHide={hide} />,
};

/** Where banners appear. BannerHost has one, and so has each open sheet, which covers it. */
export function BannerOutlet(): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useReduceMotion() ? 0 : FADE_DURATION_MS;
  return (
    <Toast
      config={TOAST_CONFIG}
      type="banner"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

function BannerView({ message, onUndo, onHide }: Banner & { onHide(): void }): ReactElement {
  const { colors, shadow } = useTheme();
  return (
    <View
      role="status"
      style={[styles.banner, { backgroundColor: colors.textPrimary, boxShadow: shadow }]}
    >
      <Text color="background" style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Touchable
          // Toast's swipe handler would take over a tap that drifts by more than 2 dp.
          cancelable={false}
          onPress={() => {
            onHide();
            onUndo();
          }}
          style={styles.undo}
        >
          <Text variant="rowTitle" color="accentContainer">
            Undo
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.screen,
    borderRadius: RADII.card,
  },
  message: { paddingVertical: SPACING.md },
  undo: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
