import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HomeScreen } from '@/screens/HomeScreen';

import { renderScreenLayout } from './screenOptions';
import type { TabParamList } from './types';
import { useTabScreenOptions } from './useTabScreenOptions';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const getScreenOptions = useTabScreenOptions();
  return (
    <Tab.Navigator screenLayout={renderScreenLayout} screenOptions={getScreenOptions}>
      <Tab.Screen name="Home" component={HomeScreen} />
    </Tab.Navigator>
  );
}
