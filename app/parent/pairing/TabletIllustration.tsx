import { getLibraryFood } from '@child-meal-menu/catalog/library';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckMark } from '../../ui/CheckMark';
import { DividedPlate } from '../../ui/DividedPlate';
import { RADII, SPACING, useTheme } from '../../ui/theme';

const PLATE_FOODS = ['pancakes', 'strawberries', 'milk'].map(getLibraryFood);

export function TabletIllustration({ isPaired = false }: { isPaired?: boolean }): ReactElement {
  const { colors, isDark } = useTheme();
  const borderColor = isDark ? colors.outline : colors.textPrimary;
  return (
    <View aria-hidden style={[styles.tablet, { backgroundColor: colors.surface, borderColor }]}>
      <DividedPlate width={132} foods={PLATE_FOODS} />
      {isPaired && (
        <View style={[styles.badge, { backgroundColor: colors.background }]}>
          <CheckMark isChecked size={44} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tablet: {
    width: 220,
    height: 156,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 8,
    borderRadius: RADII.card,
  },
  badge: {
    position: 'absolute',
    right: -SPACING.xl,
    bottom: -SPACING.xl,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
