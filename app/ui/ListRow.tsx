import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { SPACING } from './theme';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface Props extends Pick<ViewProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  /** Left out with large text. */
  icon?: IconComponent;
  /** Shown instead of an icon, such as a FoodPicture. */
  leading?: ReactNode;
  /** Defaults to a chevron when onPress is set. null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} size={20} color="textSecondary" />,
  isDestructive = false,
  ...accessibilityProps
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText ? <IconTile icon={icon} isDestructive={isDestructive} /> : leading}
      <View accessible={!onPress} style={styles.texts}>
        <Text variant="rowTitle" color={isDestructive ? 'destructive' : 'textPrimary'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (onPress) {
    return (
      <Touchable {...accessibilityProps} onPress={() => onPress()} style={styles.row}>
        {content}
      </Touchable>
    );
  }
  return (
    <View {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
