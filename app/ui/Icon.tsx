import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName } from './theme';

/** The default export of a lucide-react-native/icons/<name> module. */
export type IconComponent = LucideIcon;

interface Props {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 22,
  color = 'textPrimary',
  strokeWidth = 2.2,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
});
