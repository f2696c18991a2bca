import type { Food } from '@child-meal-menu/contracts/food';
import type { Selections } from '@child-meal-menu/contracts/menu';
import { memo, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import type { Observable } from '../storage/observable';
import { CheckMark } from '../ui/CheckMark';
import { FoodPicture } from '../ui/FoodPicture';
import { RADII, useTheme } from '../ui/theme';
import { ChildTouchable } from './ChildTouchable';
import { FittedText } from './FittedText';
import type { ToggleStatus } from './toggleFood';
import { UnavailableLabel } from './UnavailableLabel';
import { useIsSelected } from './useSelections';
import { useShake } from './useShake';
import type { TileLayout } from './useTileLayouts';

interface Props {
  layout: TileLayout;
  sectionId: string;
  selections: Observable<Selections>;
  isUnavailable: boolean;
  isShakeEnabled: boolean;
  onToggle(food: Food): ToggleStatus;
  onHoldChange(isHeld: boolean): void;
}

function Tile({
  layout,
  sectionId,
  selections,
  isUnavailable,
  isShakeEnabled,
  onToggle,
  onHoldChange,
}: Props): ReactElement {
  const { colors, shadow } = useTheme();
  const [shakeStyle, startShake] = useShake();
  const { food, tile, padding, radius, picture } = layout;
  const isSelected = useIsSelected(selections, sectionId, food.id);

  function handlePress(): void {
    if (onToggle(food) === 'limitReached' && isShakeEnabled) {
      startShake();
    }
  }

  return (
    <Animated.View style={shakeStyle}>
      <ChildTouchable
        role="checkbox"
        aria-label={isUnavailable ? `${food.name}, no more today` : food.name}
        aria-checked={isSelected}
        disabled={isUnavailable}
        onPress={handlePress}
        onHoldChange={onHoldChange}
        style={[
          tile,
          { padding, gap: padding, borderRadius: radius },
          isUnavailable
            ? { backgroundColor: colors.surfaceMuted }
            : { backgroundColor: colors.surface, boxShadow: shadow },
        ]}
      >
        <View style={styles.decoration}>
          <FoodPicture
            food={food}
            size={picture.width}
            height={picture.height}
            radius={radius - padding}
            isMuted={isUnavailable}
          />
          {isUnavailable && <UnavailableLabel pictureWidth={picture.width} />}
        </View>
        <FittedText
          text={food.name}
          color={isUnavailable ? 'textSecondary' : 'textPrimary'}
          {...layout.name}
        />
        {isSelected && <SelectionMark padding={padding} radius={radius} />}
      </ChildTouchable>
    </Animated.View>
  );
}

export const MenuTile = memo(Tile);

function SelectionMark({ padding, radius }: Pick<TileLayout, 'padding' | 'radius'>): ReactElement {
  const { colors } = useTheme();
  const borderWidth = Math.max(4, Math.round(padding * 0.6));
  const offset = -2 * borderWidth;
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.decoration,
        { borderWidth, borderRadius: radius, borderColor: colors.accent },
      ]}
    >
      <View
        style={[
          styles.checkRing,
          { top: offset, right: offset, backgroundColor: colors.background },
        ]}
      >
        <CheckMark isChecked size={borderWidth * 7.5} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  decoration: { pointerEvents: 'none' },
  checkRing: { position: 'absolute', padding: 3, borderRadius: RADII.pill },
});
