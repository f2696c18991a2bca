import { TILE_COLORS, type TileColor } from '@child-meal-menu/contracts/food';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { MIN_TARGET_SIZE, RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  value: TileColor;
  onChange(tileColor: TileColor): void;
}

export function TileColorOptions({ value, onChange }: Props): ReactElement {
  const { colors, tileColors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Tile color" style={styles.row}>
      {TILE_COLORS.map((tileColor) => {
        const isSelected = tileColor === value;
        const swatchColors = {
          backgroundColor: tileColors[tileColor],
          borderColor: isSelected ? colors.accent : colors.border,
        };
        return (
          <Touchable
            key={tileColor}
            role="radio"
            aria-label={`${tileColor} tile`}
            aria-checked={isSelected}
            onPress={() => onChange(tileColor)}
            style={styles.target}
          >
            <View style={[styles.swatch, swatchColors]}>
              {isSelected && <Icon icon={Check} size={18} color="accent" strokeWidth={3} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', margin: -SPACING.xs },
  target: { flex: 1, height: MIN_TARGET_SIZE, padding: SPACING.xs },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});
