import { CODE_ALPHABET } from '@child-meal-menu/contracts/codes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Grid } from '../selection/Grid';
import { Text } from '../ui/Text';
import { Key } from './Key';
import type { KeypadLayout } from './keypadLayout';

interface Props {
  layout: KeypadLayout;
  /** A hidden keypad keeps its space, so that the code above it does not move. */
  isHidden: boolean;
  onKeyPress: (character: string) => void;
}

export function Keypad({
  layout: { columnCount, keySize },
  isHidden,
  onKeyPress,
}: Props): ReactElement {
  const font = { fontSize: keySize * 0.36, lineHeight: keySize / 2 };
  return (
    <View aria-hidden={isHidden} style={isHidden && styles.hidden}>
      <Grid
        items={Array.from(CODE_ALPHABET)}
        columnCount={columnCount}
        gap={0}
        renderItem={(character) => (
          <Key
            key={character}
            label={character}
            size={keySize}
            isDisabled={isHidden}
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
  hidden: { opacity: 0 },
});
