import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, useTheme } from '../../ui/theme';
import type { Tag } from './tagGroups';

const SWATCH_SIZE = 16;

/** These depict foods, so they are the same in both themes. */
const STRIPE_COLORS: Partial<Record<Tag, string[]>> = {
  white: ['#FFFFFF'],
  beige: ['#E6C995'],
  yellow: ['#F6D44D'],
  orange: ['#F2953A'],
  red: ['#DC4437'],
  pink: ['#F4A3BC'],
  purple: ['#7D55A8'],
  green: ['#67AD4B'],
  brown: ['#855533'],
  black: ['#26221F'],
  multicolor: ['#DC4437', '#F6D44D', '#67AD4B'],
};

/** Renders nothing for a tag that is not a color. */
export function ColorSwatch({ tag }: { tag: Tag }): ReactElement | null {
  const { colors } = useTheme();
  const stripeColors = STRIPE_COLORS[tag];
  if (!stripeColors) return null;
  return (
    <View style={[styles.swatch, { borderColor: colors.outline }]}>
      {stripeColors.map((backgroundColor) => (
        <View key={backgroundColor} style={[styles.stripe, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    flexDirection: 'row',
    marginRight: 2,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  stripe: { flex: 1 },
});
