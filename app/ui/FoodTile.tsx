import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { CheckMark } from './CheckMark';
import { FoodPicture, type PicturedFood } from './FoodPicture';
import { MAX_FONT_SCALE, Text } from './Text';
import { fitLongestWord } from './textWidth';
import { RADII, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

const LABEL_FONT_SIZE = 14;
const LABEL_LINE_HEIGHT = 18;

interface Props extends Pick<
  ViewProps,
  'aria-label' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  food: PicturedFood;
  /** The width, to which the name is fitted. Without it, the tile is as wide as its parent. */
  size?: number;
  /** A second line, such as "Out for now". */
  caption?: string;
  /** When defined, the tile is a checkbox. */
  isSelected?: boolean;
  /** Mutes the picture. The tile can still be pressed. */
  isUnavailable?: boolean;
  onPress?: () => void;
}

export function FoodTile({
  food,
  size,
  caption,
  isSelected,
  isUnavailable = false,
  onPress,
  ...accessibilityProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const fontSize = fitLongestWord(food.name, LABEL_FONT_SIZE * fontScale, size ?? Infinity);
  const content = (
    <>
      <View style={styles.picture}>
        <FoodPicture food={food} isMuted={isUnavailable} />
        {isSelected && (
          <View style={[StyleSheet.absoluteFill, styles.selection, { borderColor: colors.accent }]}>
            <CheckMark isChecked size={26} />
          </View>
        )}
      </View>
      <Text
        variant="tileLabel"
        color={isUnavailable ? 'textSecondary' : 'textPrimary'}
        align="center"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: LABEL_LINE_HEIGHT * fontScale }}
      >
        {food.name}
      </Text>
      {caption ? (
        <Text variant="caption" color="textSecondary" align="center">
          {caption}
        </Text>
      ) : null}
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={{ width: size }}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      {...accessibilityProps}
      onPress={() => onPress()}
      style={{ width: size }}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { marginBottom: SPACING.xs },
  selection: {
    alignItems: 'flex-end',
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADII.card,
  },
});
