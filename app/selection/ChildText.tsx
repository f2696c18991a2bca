import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from '../ui/Text';
import { estimateTextWidth } from '../ui/textWidth';
import type { ColorName } from '../ui/theme';
import { LINE_HEIGHT_RATIO } from './textFit';
import { MAX_CHILD_FONT_SCALE, useChildMetrics } from './useChildMetrics';
import { useSafeAreaSize } from './useSafeAreaSize';

interface Props {
  variant: 'title' | 'body';
  color?: ColorName;
  children: string;
}

/** A title keeps to one line, so that the picture below it keeps its space. */
export function ChildText({ variant, color, children }: Props): ReactElement {
  const { margin, fontSizes } = useChildMetrics();
  const { fontScale } = useWindowDimensions();
  const lineWidth = useSafeAreaSize().width - 2 * margin;
  const isTitle = variant === 'title';
  const scaledSize = fontSizes[variant] * Math.min(fontScale, MAX_CHILD_FONT_SCALE);
  const fontSize = isTitle
    ? Math.min(scaledSize, lineWidth / estimateTextWidth(children))
    : scaledSize;
  return (
    <Text
      role={isTitle ? 'heading' : undefined}
      variant={variant}
      color={color ?? (isTitle ? 'textPrimary' : 'textSecondary')}
      align="center"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
    >
      {children}
    </Text>
  );
}
