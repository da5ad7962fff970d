import { useIsFocused } from '@react-navigation/native';

import { useIsAppActive } from './useIsAppActive';

/** False while another screen covers this one or the app is not in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
