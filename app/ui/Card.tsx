import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

interface Props {
  /** Makes the whole card one button. Such a card holds no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  /** Tight spacing for ListRow and SwitchRow children, which pad themselves. */
  isList?: boolean;
  style?: ViewProps['style'];
  children: ReactNode;
}

export function Card({ onPress, isList = false, style, ...viewProps }: Props): ReactElement {
  const { colors, shadow } = useTheme();
  const cardStyle = [
    styles.card,
    isList && styles.list,
    { backgroundColor: colors.surface, boxShadow: shadow },
    style,
  ];
  if (onPress) {
    return <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />;
  }
  return <View {...viewProps} style={cardStyle} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
  list: { gap: 0, paddingVertical: SPACING.sm },
});
