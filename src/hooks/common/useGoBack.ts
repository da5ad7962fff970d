import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

/** Returns a function that goes to the previous screen, or to Home when there is none. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.navigate('Tabs', { screen: 'Home' });
  }, [navigation]);
}

/** Like `useGoBack`, but undefined on a tab, where the tab bar is the way out. */
export function useGoBackFromStack(): (() => void) | undefined {
  const goBack = useGoBack();
  const isOnTab = useContext(BottomTabBarHeightContext) !== undefined;
  return isOnTab ? undefined : goBack;
}
