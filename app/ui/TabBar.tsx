import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { MAX_CONTENT_WIDTH, RADII, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

const MAX_LABEL_FONT_SCALE = 1.25;

interface Props extends BottomTabBarProps {
  /** The icon of each route name. A tab's label is its title option, or else its route name. */
  icons: Record<string, IconComponent>;
}

export function TabBar({ state, descriptors, navigation, insets, icons }: Props): ReactElement {
  const { colors } = useTheme();

  function selectTab(route: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          const icon = icons[route.name];
          const label = descriptors[route.key]?.options.title ?? route.name;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              // The tab role has no trait on iOS, so VoiceOver would read the label as plain text.
              aria-valuetext={Platform.select({
                ios: `tab, ${index + 1} of ${state.routes.length}`,
              })}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.indicator,
                  { backgroundColor: isSelected ? colors.accentContainer : colors.surface },
                ]}
              >
                {icon && <Icon icon={icon} color={color} />}
              </View>
              <Text
                variant={isSelected ? 'captionBold' : 'tileLabel'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={styles.label}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  label: { fontSize: 12 },
});
