import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { PantryScreen } from '@/screens/PantryScreen';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Pantry" component={PantryScreen} />
    </Tab.Navigator>
  );
}
