import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { FONTS, useTheme, type ColorName } from './theme';

const MAX_FONT_SCALE = 2;
const MAX_TITLE_FONT_SCALE = 1.5;

const variantStyles = StyleSheet.create({
  title: { fontFamily: FONTS.extraBold, fontSize: 30, lineHeight: 37, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 26 },
  rowTitle: { fontFamily: FONTS.extraBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONTS.extraBold, fontSize: 15, lineHeight: 20 },
  tileLabel: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: FONTS.extraBold, fontSize: 13, lineHeight: 18 },
});

interface Props extends TextProps {
  variant?: keyof typeof variantStyles;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        variantStyles[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
});
