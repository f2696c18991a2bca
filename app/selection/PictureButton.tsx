import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../ui/Icon';
import { useTheme } from '../ui/theme';
import { ChildTouchable } from './ChildTouchable';
import { FittedText } from './FittedText';
import { LINE_HEIGHT_RATIO } from './textFit';
import { useChildMetrics } from './useChildMetrics';

const VARIANT_COLORS = {
  surface: { fill: 'surface', content: 'textSecondary' },
  secondary: { fill: 'accentContainer', content: 'accent' },
  primary: { fill: 'accent', content: 'onAccent' },
} as const;

interface Props {
  icon: IconComponent;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
}

export function PictureButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled = false,
}: Props): ReactElement {
  const { colors, shadow } = useTheme();
  const { button, gap, radius, iconSize, fontSizes } = useChildMetrics();
  const { fill, content } = VARIANT_COLORS[isDisabled ? 'surface' : variant];
  return (
    <ChildTouchable
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        button,
        { gap: gap / 4, borderRadius: radius, backgroundColor: colors[fill] },
        isDisabled ? styles.disabled : { boxShadow: shadow },
      ]}
    >
      <Icon icon={icon} size={iconSize} color={content} />
      <FittedText
        text={label}
        color={content}
        width={button.width - gap}
        height={fontSizes.label * LINE_HEIGHT_RATIO}
        maxFontSize={fontSizes.label}
      />
    </ChildTouchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
