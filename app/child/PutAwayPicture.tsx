import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { RIM_HEIGHT, RIM_RADIUS, VIEW_BOX as PLATE_BOX, WELLS } from '../ui/plateShape';
import { LIGHT_THEME } from '../ui/theme';

const VIEW_BOX = { width: 100, height: 88 };
const BOX_COLORS = { rim: '#EBCF9F', front: '#DFBC84', edge: '#C9A265', handle: '#A9824A' };

/** A closed menu that goes down into a storage box. */
export function PutAwayPicture({ width }: { width: number }): ReactElement {
  const { colors } = LIGHT_THEME;
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <G transform="rotate(-6 50 40)">
          <Rect x={26} y={3} width={50} height={62} rx={7} fill={colors.accent} />
          <Path d="M32 3h37q7 0 7 7v55H32Z" fill={colors.chartBar} />
          <G transform="translate(39 11) scale(0.3)">
            <Rect
              width={PLATE_BOX.width}
              height={RIM_HEIGHT}
              rx={RIM_RADIUS}
              fill={colors.plateRim}
            />
            {WELLS.map(({ path }) => (
              <Path key={path} d={path} fill={colors.plateWell} />
            ))}
          </G>
        </G>
        <Rect x={6} y={46} width={88} height={42} rx={8} fill={BOX_COLORS.edge} />
        <Path d="M6 56h88v22q0 8-8 8H14q-8 0-8-8Z" fill={BOX_COLORS.front} />
        <Rect x={3} y={43} width={94} height={11} rx={4.5} fill={BOX_COLORS.rim} />
        <Rect x={37} y={63} width={26} height={8} rx={4} fill={BOX_COLORS.handle} />
        <Path
          d="M88 15v18m-6-6 6 6 6-6"
          fill="none"
          stroke={colors.chartBar}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
