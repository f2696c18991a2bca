import { PAIR_CODE_LENGTH } from '@child-meal-menu/contracts/pairing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';

/** Shows each character of code in a box. With no code, the boxes are empty. */
export function CodeCharacters({ code }: { code: string | null }): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = code ? colors.accentContainer : colors.surfaceMuted;
  return (
    <View
      accessible={code !== null}
      aria-hidden={code === null}
      role="img"
      aria-label={code ? `Family code ${[...code].join(' ')}` : undefined}
      style={styles.row}
    >
      {Array.from({ length: PAIR_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.box, index === PAIR_CODE_LENGTH / 2 && styles.spaced, { backgroundColor }]}
        >
          <Text variant="title" color="accent" maxFontSizeMultiplier={1.1}>
            {code?.[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  box: { flex: 1, minHeight: 62, alignItems: 'center', justifyContent: 'center', borderRadius: 14 },
  spaced: { marginLeft: SPACING.sm },
});
