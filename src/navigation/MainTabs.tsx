import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AccountScreen } from '@/screens/AccountScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { StudioScreen } from '@/screens/StudioScreen';
import { WishlistScreen } from '@/screens/WishlistScreen';

import { renderScreenLayout } from './screenOptions';
import type { MainTabParamList } from './types';
import { useTabScreenOptions } from './useTabScreenOptions';

const Tab = createBottomTabNavigator<MainTabParamList>();

export function MainTabs() {
  const getScreenOptions = useTabScreenOptions();
  return (
    <Tab.Navigator screenLayout={renderScreenLayout} screenOptions={getScreenOptions}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Studio" component={StudioScreen} />
      <Tab.Screen name="Wishlist" component={WishlistScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
