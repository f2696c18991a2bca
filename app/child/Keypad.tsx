import { CODE_ALPHABET } from '@child-meal-menu/contracts/codes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Grid } from '../selection/Grid';
import { Text } from '../ui/Text';
import { Key } from './Key';
import type { KeypadLayout } from './keypadLayout';

interface Props {
  layout: KeypadLayout;
  isDisabled: boolean;
  onKeyPress: (character: string) => void;
}

export function Keypad({
  layout: { columnCount, keySize },
  isDisabled,
  onKeyPress,
}: Props): ReactElement {
  const font = { fontSize: keySize * 0.36, lineHeight: keySize / 2 };
  return (
    <View style={isDisabled && styles.disabled}>
      <Grid
        items={Array.from(CODE_ALPHABET)}
        columnCount={columnCount}
        gap={0}
        renderItem={(character) => (
          <Key
            key={character}
            label={character}
            size={keySize}
            isDisabled={isDisabled}
            onPress={() => onKeyPress(character)}
          >
            <Text variant="heading" allowFontScaling={false} style={font}>
              {character}
            </Text>
          </Key>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.25 },
});
