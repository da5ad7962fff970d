import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import { useCallback } from 'react';

import type { MainTabParamList } from '@/navigation/types';

/** Returns a function that closes the stacked screens and selects a tab. */
export function useOpenTab() {
  const navigation = useNavigation();
  return useCallback(
    <Name extends keyof MainTabParamList>(screen: Name, params?: MainTabParamList[Name]) => {
      const tabParams = { screen, params } as NavigatorScreenParams<MainTabParamList>;
      navigation.navigate('Tabs', tabParams, { pop: true });
    },
    [navigation],
  );
}
