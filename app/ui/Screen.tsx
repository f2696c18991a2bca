import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING, useTheme } from './theme';

interface Props {
  /** Fixed above the content: a TabHeader or a NavigationHeader, and any search or filters. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /**
   * scroll pads the children, spaces them and scrolls them. list gives the whole area to a child
   * that scrolls by itself and pads its own content by SPACING.screen.
   */
  layout?: 'scroll' | 'list';
  /** The ScrollView of the scroll layout. */
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  layout = 'scroll',
  scrollRef,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const footerColors = { backgroundColor: colors.surface, borderColor: colors.border };

  // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, safeArea, { backgroundColor: colors.background }]}
    >
      {header && <View style={[styles.column, styles.header]}>{header}</View>}
      {layout === 'scroll' ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingBottom: contentInset + SPACING.screen },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fill, { paddingBottom: contentInset }]}>
          {children}
        </View>
      )}
      {footer && (
        <View style={[styles.footerBar, footerColors, { paddingBottom: bottomInset }]}>
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
  },
  footerBar: { borderTopWidth: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.md },
});
