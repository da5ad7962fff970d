import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ScreenErrorBoundary } from '@/components/common/ScreenErrorBoundary';

/** Used instead of a native modal, which would cover toasts and the Retry prompt on iOS. */
export const SLIDE_UP: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

export function renderScreenLayout({ children }: { children: ReactElement }) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
