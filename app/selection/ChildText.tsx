import type { ReactElement } from 'react';
import { Text } from '../ui/Text';
import type { ColorName } from '../ui/theme';
import { LINE_HEIGHT_RATIO } from './textFit';
import { MAX_CHILD_FONT_SCALE, useChildMetrics } from './useChildMetrics';

interface Props {
  variant: 'title' | 'body';
  color?: ColorName;
  children: string;
}

export function ChildText({ variant, color, children }: Props): ReactElement {
  const fontSize = useChildMetrics().fontSizes[variant];
  const isTitle = variant === 'title';
  return (
    <Text
      role={isTitle ? 'heading' : undefined}
      variant={variant}
      color={color ?? (isTitle ? 'textPrimary' : 'textSecondary')}
      align="center"
      maxFontSizeMultiplier={MAX_CHILD_FONT_SCALE}
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
    >
      {children}
    </Text>
  );
}
