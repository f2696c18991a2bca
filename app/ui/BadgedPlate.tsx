import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DividedPlate } from './DividedPlate';
import { Icon, type IconComponent } from './Icon';
import { RADII, useTheme } from './theme';

interface Props extends ComponentProps<typeof DividedPlate> {
  icon?: IconComponent;
}

/** The plate with a sign on its corner, which tells a child who cannot read what is happening. */
export function BadgedPlate({ icon, width, foods }: Props): ReactElement {
  const { colors } = useTheme();
  const offset = -width * 0.06;
  return (
    <View style={{ marginTop: -offset }}>
      <DividedPlate width={width} foods={foods} />
      {icon && (
        <View
          style={[
            styles.badge,
            { top: offset, left: offset, padding: width * 0.06, backgroundColor: colors.accent },
          ]}
        >
          <Icon icon={icon} size={width * 0.17} color="onAccent" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', borderRadius: RADII.pill },
});
