import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { useTheme } from './theme';

interface Props {
  icon: IconComponent;
  size?: number;
  isDestructive?: boolean;
}

/** A decorative icon on a tinted, rounded square. */
export function IconTile({ icon, size = 36, isDestructive = false }: Props): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isDestructive ? colors.destructiveContainer : colors.accentContainer;
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
    >
      <Icon icon={icon} size={size * 0.54} color={isDestructive ? 'destructive' : 'accent'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
