import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useValue } from '../../storage/hooks';
import { useTheme } from '../../ui/theme';
import { useReduceMotion } from '../../ui/useReduceMotion';
import { BackupScreen } from '../backup/BackupScreen';
import { PlateDetailScreen } from '../history/PlateDetailScreen';
import { FoodFormScreen } from '../kitchen/FoodFormScreen';
import { LibraryScreen } from '../kitchen/LibraryScreen';
import { SetupPairingScreen } from '../onboarding/SetupPairingScreen';
import { SETUP_STEP } from '../onboarding/setupStep';
import { StartingFoodsScreen } from '../onboarding/StartingFoodsScreen';
import { PairTabletScreen } from '../pairing/PairTabletScreen';
import { useParentClient } from '../ParentClientContext';
import { DeleteAccountScreen } from '../settings/DeleteAccountScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SnapshotScreen } from '../snapshot/SnapshotScreen';
import { SubscriptionScreen } from '../subscription/SubscriptionScreen';
import { MenuBuilderScreen } from '../menuBuilder/MenuBuilderScreen';
import { MenuPreviewScreen } from '../menuBuilder/MenuPreviewScreen';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function ParentNavigator(): ReactElement {
  const { push } = useServices();
  const setupStep = useValue(useParentClient().store, SETUP_STEP);
  const { colors, isDark } = useTheme();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const animation = useReduceMotion() ? 'fade' : 'default';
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
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {setupStep === 'pairing' && (
          <Stack.Screen name="SetupPairing" component={SetupPairingScreen} />
        )}
        {setupStep === 'startingFoods' && (
          <Stack.Screen name="StartingFoods" component={StartingFoodsScreen} />
        )}
        {setupStep === 'complete' && <Stack.Screen name="Tabs" component={TabNavigator} />}
        <Stack.Screen name="MenuBuilder" component={MenuBuilderScreen} />
        <Stack.Screen name="MenuPreview" component={MenuPreviewScreen} />
        <Stack.Screen name="PlateDetail" component={PlateDetailScreen} />
        <Stack.Screen name="Snapshot" component={SnapshotScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="PairTablet" component={PairTabletScreen} />
        <Stack.Screen name="Subscription" component={SubscriptionScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="FoodForm" component={FoodFormScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
