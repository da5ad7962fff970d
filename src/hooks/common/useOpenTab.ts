import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import { useCallback } from 'react';

import type { TabParamList } from '@/navigation/types';

/** Returns a function that closes the stacked screens and selects a tab. */
export function useOpenTab() {
  const navigation = useNavigation();
  return useCallback(
    <Name extends keyof TabParamList>(screen: Name, params?: TabParamList[Name]) => {
      const tabParams = { screen, params } as NavigatorScreenParams<TabParamList>;
      navigation.navigate('Tabs', tabParams, { pop: true });
    },
    [navigation],
  );
}
