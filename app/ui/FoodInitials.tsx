import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getInitials, INITIALS_SIZE_RATIO } from './initials';
import { Text } from './Text';
import { useLayoutSize } from './useLayoutSize';

/** Fills its parent with the first letters of the first two words of name. */
export function FoodInitials({ name }: { name: string }): ReactElement {
  const [size, onLayout] = useLayoutSize();
  const fontSize = size ? Math.min(size.width, size.height) * INITIALS_SIZE_RATIO : 0;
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

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
