import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import type { Size } from '../ui/useLayoutSize';
import { getFittedFontSize, LINE_HEIGHT_RATIO } from './textFit';

interface Props extends Size, Pick<ComponentProps<typeof Text>, 'color' | 'role'> {
  text: string;
  maxFontSize: number;
}

/** Text in a box of fixed size, so that neither a long name nor a large font setting moves a tile. */
export function FittedText({
  text,
  width,
  height,
  maxFontSize,
  ...textProps
}: Props): ReactElement {
  const fontSize = getFittedFontSize(text, { width, height }, maxFontSize);
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  return (
    <View style={[styles.box, { width, height }]}>
      <Text
        {...textProps}
        variant="heading"
        align="center"
        allowFontScaling={false}
        numberOfLines={Math.max(1, Math.floor(height / lineHeight))}
        style={[styles.text, { fontSize, lineHeight }]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  text: { flexShrink: 0, userSelect: 'none' },
});
