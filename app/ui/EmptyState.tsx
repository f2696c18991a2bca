import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DividedPlate } from './DividedPlate';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { SPACING } from './theme';

interface Props {
  title: string;
  message?: string;
  /** The default is the empty plate. */
  illustration?: ReactNode;
  /** Shown instead of illustration. */
  icon?: IconComponent;
  /** The Buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  illustration = <DividedPlate width={168} />,
  icon,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      {icon ? <IconTile icon={icon} size={72} /> : illustration}
      <View style={styles.group}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children && <View style={styles.group}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.xl,
  },
  group: { width: '100%', maxWidth: 320, gap: SPACING.sm },
});
