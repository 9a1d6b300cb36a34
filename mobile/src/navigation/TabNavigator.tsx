import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { BillsScreen } from '@/screens/BillsScreen';
import { CartScreen } from '@/screens/CartScreen';
import { MoreScreen } from '@/screens/MoreScreen';
import { PantryScreen } from '@/screens/PantryScreen';
import { TripsScreen } from '@/screens/TripsScreen';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';
import { useOfflineBills } from './useOfflineBills';
import { useWeeklyReminder } from './useWeeklyReminder';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useWeeklyReminder();
  useOfflineBills();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Pantry" component={PantryScreen} />
      <Tab.Screen name="Cart" component={CartScreen} />
      <Tab.Screen name="Bills" component={BillsScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
