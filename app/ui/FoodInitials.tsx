import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useLayoutSize } from './useLayoutSize';

const FONT_SIZE_RATIO = 0.36;

/** Fills its parent with the first letters of the first two words of name. */
export function FoodInitials({ name }: { name: string }): ReactElement {
  const [size, onLayout] = useLayoutSize();
  const fontSize = size ? Math.min(size.width, size.height) * FONT_SIZE_RATIO : 0;
  return (
    <View onLayout={onLayout} style={styles.container}>
      {fontSize > 0 && (
        <Text
          variant="heading"
          color="textSecondary"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.4 }}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

function getInitials(name: string): string {
  const words = name.normalize().trim().split(/\s+/, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
