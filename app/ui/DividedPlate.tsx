import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { FoodPicture, type PicturedFood } from './FoodPicture';
import { useTheme } from './theme';

const VIEW_BOX = { width: 100, height: 76 };
const RIM_RADIUS = 20;

/** In viewBox units: the outline of each well, and the square that its food takes. */
const WELLS = [
  {
    path: 'M20.5 5H51a6.5 6.5 0 0 1 6.5 6.5v51a6.5 6.5 0 0 1-6.5 6.5H20.5A15.5 15.5 0 0 1 5 53.5v-33A15.5 15.5 0 0 1 20.5 5Z',
    food: { left: 7.25, top: 13, size: 48 },
  },
  {
    path: 'M68 5h11.5A15.5 15.5 0 0 1 95 20.5v8a6.5 6.5 0 0 1-6.5 6.5H68a6.5 6.5 0 0 1-6.5-6.5v-17A6.5 6.5 0 0 1 68 5Z',
    food: { left: 65, top: 8, size: 25 },
  },
  {
    path: 'M68 39h20.5a6.5 6.5 0 0 1 6.5 6.5v8A15.5 15.5 0 0 1 79.5 69H68a6.5 6.5 0 0 1-6.5-6.5v-17A6.5 6.5 0 0 1 68 39Z',
    food: { left: 65, top: 41, size: 25 },
  },
];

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
        <Rect
          width={VIEW_BOX.width}
          height={VIEW_BOX.height - 2}
          rx={RIM_RADIUS}
          fill={`url(#${rimId})`}
        />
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
