import { getLibraryFood } from '@child-meal-menu/catalog/library';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { DividedPlate } from '../../ui/DividedPlate';
import { useTheme } from '../../ui/theme';

const VIEW_BOX = { width: 100, height: 90 };
const PLATE = { left: 30, top: 8, width: 40 };
const PLATE_FOODS = ['pancakes', 'strawberries', 'milk'].map(getLibraryFood);

/** An open envelope, with the divided plate on its letter. */
export function EnvelopeIllustration({ width }: { width: number }): ReactElement {
  const { colors } = useTheme();
  const scale = width / VIEW_BOX.width;
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={VIEW_BOX.height * scale}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Path d="M0 38q0-4 3-6L50 2l47 30q3 2 3 6v40H0Z" fill={colors.plateEdge} />
        <Rect x={13} width={74} height={76} rx={8} fill={colors.surface} />
        <Path d="M0 37l50 28 50-28v43q0 10-10 10H10Q0 90 0 80Z" fill={colors.plateRimShade} />
        <Path d="M2 87l43-27q5-3 10 0l43 27q-3 3-8 3H10q-5 0-8-3Z" fill={colors.plateRim} />
      </Svg>
      <View style={[styles.plate, { left: PLATE.left * scale, top: PLATE.top * scale }]}>
        <DividedPlate width={PLATE.width * scale} foods={PLATE_FOODS} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { position: 'absolute' },
});
