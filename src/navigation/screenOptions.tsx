import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { RouteErrorBoundary } from '@/components/common/RouteErrorBoundary';

/** Used instead of a native modal, which would cover toasts and the Retry prompt on iOS. */
export const SLIDE_UP: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

/** For screens on which a horizontal drag must not start iOS's swipe back. */
export const SLIDE_UP_NO_SWIPE: NativeStackNavigationOptions = {
  ...SLIDE_UP,
  gestureEnabled: false,
};

export function renderScreenLayout({ children }: { children: ReactElement }) {
  return <RouteErrorBoundary>{children}</RouteErrorBoundary>;
}
