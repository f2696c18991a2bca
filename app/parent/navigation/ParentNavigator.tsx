import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../ui/theme';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function ParentNavigator(): ReactElement {
  const { push } = useServices();
  const { colors, isDark } = useTheme();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  useEffect(
    () =>
      push.addOpenListener(() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })),
    [push, navigation],
  );

  // Every screen is a card: on iOS a modal presentation would cover the banners.
  return (
    <NavigationContainer ref={navigation} theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
