import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface ScreenInsets {
  top: number;
  bottom: number;
}

/** A container that has applied an inset provides what remains for its children. */
export const ScreenInsetsContext = createContext<ScreenInsets | null>(null);

/** Returns the space that content must leave for the status bar, and the tab bar or home bar. */
export function useScreenInsets(): ScreenInsets {
  const safeAreaInsets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const remainingInsets = useContext(ScreenInsetsContext);
  return (
    remainingInsets ?? { top: safeAreaInsets.top, bottom: tabBarHeight ?? safeAreaInsets.bottom }
  );
}
