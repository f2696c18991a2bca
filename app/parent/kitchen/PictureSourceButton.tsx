import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  label: string;
  icon: IconComponent;
  onPress(): void;
}

/** A button with its icon above its label, for a wrapping row that holds two to a line. */
export function PictureSourceButton({ label, icon, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.accentContainer }]}
    >
      <Icon icon={icon} color="accent" />
      <Text variant="captionBold" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
});
