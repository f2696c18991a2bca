import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BannerOutlet } from './BannerOutlet';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetProps } from './SheetPanel';
import { FADE_DURATION_MS, MAX_CONTENT_WIDTH, SPACING, useTheme } from './theme';
import { useReduceMotion } from './useReduceMotion';

const SLIDE_DISTANCE = 64;

/** A bottom sheet. It covers system pickers on iOS, so close it in the press that opens one. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen, onClose } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const slideDistance = useReduceMotion() ? 0 : SLIDE_DISTANCE;
  const [opacity] = useState(() => new Animated.Value(0));
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  // KeyboardAvoidingView ignores a keyboard that opened before it mounted, which would hide the sheet.
  useLayoutEffect(() => {
    if (isOpen && Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  useEffect(() => {
    if (!isMounted) {
      return undefined;
    }
    const animation = Animated.timing(opacity, {
      toValue: isOpen ? 1 : 0,
      duration: FADE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished && !isOpen) {
        setIsMounted(false);
      }
    });
    return () => animation.stop();
  }, [isMounted, isOpen, opacity]);

  if (!isMounted) {
    return null;
  }
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [slideDistance, 0] });
  return (
    <Overlay label={props.title} onRequestClose={onClose}>
      <Animated.View
        aria-hidden={!isOpen}
        style={[
          styles.fill,
          { opacity, backgroundColor: colors.scrim, pointerEvents: isOpen ? 'auto' : 'none' },
        ]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View style={[styles.panel, { transform: [{ translateY }] }]}>
            <SheetPanel {...props} />
          </Animated.View>
        </KeyboardAvoidingView>
        {isOpen && <BannerOutlet />}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
