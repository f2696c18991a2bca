import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { FONTS, useTheme, type ColorName } from './theme';

export const MAX_FONT_SCALE = 2;
/** For a header that does not scroll, so that it leaves the height to the content. */
export const MAX_HEADER_FONT_SCALE = 1.35;
/** Type that starts large grows less, as in the system's own text styles. */
const MAX_FONT_SCALES: Partial<Record<Variant, number>> = {
  title: MAX_HEADER_FONT_SCALE,
  heading: 1.75,
};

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

type Variant = keyof typeof variantStyles;

interface Props extends TextProps {
  variant?: Variant;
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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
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
