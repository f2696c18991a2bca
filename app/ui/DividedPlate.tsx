import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { FoodPicture, type PicturedFood } from './FoodPicture';
import { RIM_HEIGHT, RIM_RADIUS, VIEW_BOX, WELLS } from './plateShape';
import { useTheme } from './theme';

interface Props {
  width: number;
  /** Up to three foods, for the large well first. */
  foods?: PicturedFood[];
}

/** The app's motif, as a decoration. */
export function DividedPlate({ width, foods = [] }: Props): ReactElement {
  const { colors } = useTheme();
  const rimId = useId();
  const wellId = useId();
  const scale = width / VIEW_BOX.width;
  const height = VIEW_BOX.height * scale;
  const boxShadow = `0 ${4 * scale}px ${7 * scale}px rgba(50, 40, 15, 0.12)`;
  return (
    <View aria-hidden style={{ width, height, borderRadius: RIM_RADIUS * scale, boxShadow }}>
      <Svg width={width} height={height} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <Defs>
          <LinearGradient id={rimId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.plateRim} />
            <Stop offset="1" stopColor={colors.plateRimShade} />
          </LinearGradient>
          <LinearGradient id={wellId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.plateWell} stopOpacity={0.6} />
            <Stop offset="0.08" stopColor={colors.plateWell} />
          </LinearGradient>
        </Defs>
        <Rect {...VIEW_BOX} rx={RIM_RADIUS} fill={colors.plateEdge} />
        <Rect width={VIEW_BOX.width} height={RIM_HEIGHT} rx={RIM_RADIUS} fill={`url(#${rimId})`} />
        {WELLS.map(({ path }) => (
          <Path key={path} d={path} fill={`url(#${wellId})`} />
        ))}
      </Svg>
      {WELLS.map(({ path, food: { left, top, size } }, index) => (
        <View key={path} style={[styles.food, { left: left * scale, top: top * scale }]}>
          {foods[index] && <FoodPicture food={foods[index]} size={size * scale} shape="plain" />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  food: { position: 'absolute' },
});
