import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import House from 'lucide-react-native/icons/house';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import type { ReactElement } from 'react';
import { TabBar } from '../../ui/TabBar';
import { HistoryScreen } from '../history/HistoryScreen';
import { HomeScreen } from '../home/HomeScreen';
import { InsightsScreen } from '../insights/InsightsScreen';
import { KitchenScreen } from '../kitchen/KitchenScreen';
import { MenusScreen } from '../menus/MenusScreen';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();
const TAB_ICONS = {
  Home: House,
  Kitchen: Refrigerator,
  Menus: BookOpen,
  History: CalendarDays,
  Insights: ChartBar,
};

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} icons={TAB_ICONS} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Kitchen" component={KitchenScreen} />
      <Tabs.Screen name="Menus" component={MenusScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Insights" component={InsightsScreen} />
    </Tabs.Navigator>
  );
}
