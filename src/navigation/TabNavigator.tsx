import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HomeScreen } from '@/screens/HomeScreen';

import { renderScreenLayout } from './screenOptions';
import type { TabParamList } from './types';
import { useTabScreenOptions } from './useTabScreenOptions';
import { AccountScreen } from '@/screens/AccountScreen';
import { WishlistScreen } from '@/screens/WishlistScreen';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const getScreenOptions = useTabScreenOptions();
  return (
    <Tab.Navigator screenLayout={renderScreenLayout} screenOptions={getScreenOptions}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Wishlist" component={WishlistScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
