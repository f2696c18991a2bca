import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { LIGHT_THEME } from '../ui/theme';

const VIEW_BOX = { width: 100, height: 88 };
const SPARKLE_COLOR = '#F0BE55';
const SPARKLE_PATH = 'M0-8Q1.2-1.2 8 0 1.2 1.2 0 8-1.2 1.2-8 0-1.2-1.2 0-8Z';
const SPARKLE_TRANSFORMS = [
  'translate(50 8)',
  'translate(33 8) scale(0.5)',
  'translate(67 8) scale(0.5)',
];
const TILES = [
  { x: 13, y: 24, color: '#F8DDB0' },
  { x: 57, y: 24, color: '#F5CAD3' },
  { x: 13, y: 51, color: '#C6DBF4' },
  { x: 57, y: 51, color: '#D8CEF2' },
];

/** An open, bright menu. Its outline differs from PutAwayPicture's, for a child who cannot read. */
export function NewMenuPicture({ width }: { width: number }): ReactElement {
  const { colors } = LIGHT_THEME;
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Rect y={22} width={100} height={66} rx={9} fill={colors.accent} />
        <Rect y={20} width={100} height={66} rx={9} fill={colors.chartBar} />
        <Path d="M50 22q-3-5-10-5H11q-6 0-6 6v52q0 6 6 6h31q6 0 8 3Z" fill={colors.surface} />
        <Path d="M50 22q3-5 10-5h29q6 0 6 6v52q0 6-6 6H58q-6 0-8 3Z" fill={colors.surface} />
        <Path d="M50 22v61" stroke={colors.border} strokeWidth={0.8} />
        {TILES.map(({ x, y, color }) => (
          <G key={color} transform={`translate(${x} ${y})`}>
            <Rect width={30} height={23} rx={5} fill={color} />
            <Circle cx={15} cy={11.5} r={8} fill={colors.surface} />
            <Circle cx={15} cy={11.5} r={5.2} fill={color} opacity={0.4} />
          </G>
        ))}
        {SPARKLE_TRANSFORMS.map((transform) => (
          <Path key={transform} d={SPARKLE_PATH} transform={transform} fill={SPARKLE_COLOR} />
        ))}
      </Svg>
    </View>
  );
}
