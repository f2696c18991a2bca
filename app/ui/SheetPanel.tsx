import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { MAX_HEADER_FONT_SCALE, Text } from './Text';
import { RADII, SPACING, useTheme } from './theme';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called for the Close button, a tap outside and Android's Back. */
  onClose(): void;
  /** Fixed below the scrolling children and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

function Panel({ title, onClose, footer, children }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      onAccessibilityEscape={onClose}
      style={[styles.panel, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}
    >
      <View style={styles.header}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={4}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </Text>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

/** Keeps its last open content while the sheet fades out, so that the caller can clear its state. */
export const SheetPanel = memo(Panel, (_previousProps, nextProps) => !nextProps.isOpen);

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.tabletTile,
    borderTopRightRadius: RADII.tabletTile,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    padding: SPACING.screen,
    paddingBottom: SPACING.sm,
  },
  content: { gap: SPACING.md, padding: SPACING.screen, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
