import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  sectionName: string;
  /** null makes a full-width button with a label. */
  tileSize: number | null;
  onPress(): void;
}

export function AddFoodsButton({ sectionName, tileSize, onPress }: Props): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <Touchable
      aria-label={`Add foods to ${sectionName}`}
      onPress={() => onPress()}
      style={[
        styles.button,
        { borderColor: isDark ? colors.plateRim : colors.plateEdge },
        tileSize === null ? styles.wide : { width: tileSize, height: tileSize },
      ]}
    >
      <Icon icon={Plus} color="accent" />
      {tileSize === null && (
        <Text variant="rowTitle" color="accent">
          Add foods
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADII.control,
  },
  wide: { width: '100%', minHeight: 64 },
});
