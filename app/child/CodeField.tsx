import { PAIR_CODE_LENGTH } from '@child-meal-menu/contracts/pairing';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { Key } from './Key';

interface Props {
  code: string;
  keySize: number;
  onDelete: () => void;
}

/** The typed code in two groups of three, as the phone shows it. With Delete it is six keys wide. */
export function CodeField({ code, keySize, onDelete }: Props): ReactElement {
  const { colors } = useTheme();
  const gap = keySize * 0.1;
  const box = { width: keySize * 0.7, height: keySize * 0.88, borderRadius: keySize / 5 };
  const font = { fontSize: keySize * 0.46, lineHeight: keySize * 0.64 };
  const cursor = {
    borderWidth: Math.ceil(keySize / 32),
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  };
  return (
    <View style={[styles.row, { gap, paddingLeft: gap / 2 }]}>
      <View
        accessible
        role="img"
        aria-label={`Family code: ${Array.from(code).join(' ') || 'empty'}`}
        style={[styles.row, { gap }]}
      >
        {Array.from({ length: PAIR_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              box,
              {
                backgroundColor: index < code.length ? colors.accentContainer : colors.border,
              },
              index === code.length && cursor,
              index === PAIR_CODE_LENGTH / 2 && { marginLeft: gap },
            ]}
          >
            <Text variant="heading" color="accent" allowFontScaling={false} style={font}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <Key label="Delete" size={keySize} onPress={onDelete}>
        <Icon icon={Delete} size={keySize * 0.4} color="textSecondary" />
      </Key>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  box: { alignItems: 'center', justifyContent: 'center' },
});
