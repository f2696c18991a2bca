import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { RADII, useTheme } from './theme';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so the track is a drawing and not a second, nested control. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactElement {
  const { colors } = useTheme();
  const track = (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? colors.accent : colors.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={track}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: RADII.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: RADII.pill },
});
