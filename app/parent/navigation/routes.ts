import type { Menu } from '@child-meal-menu/contracts/menu';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PlateKey } from '../journal/plate';

export type TabRoutes = {
  Home: undefined;
  Kitchen: undefined;
  Menus: undefined;
  History: undefined;
  Insights: undefined;
};

export type StackRoutes = {
  SetupPairing: undefined;
  StartingFoods: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Library: { searchText: string } | undefined;
  /** foodId edits a kitchen food. Without it, a custom food is created, starting from name. */
  FoodForm: { foodId?: string; name?: string };
  /** templateId edits a saved menu. Without it, the draft opens. */
  MenuBuilder: { templateId?: string };
  MenuPreview: { menu: Menu };
  PlateDetail: PlateKey;
  Snapshot: { startDate: string; endDate: string };
  Subscription: undefined;
  Settings: undefined;
  DeleteAccount: undefined;
  PairTablet: undefined;
  Backup: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useParentNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
