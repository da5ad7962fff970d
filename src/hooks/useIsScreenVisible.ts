import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False while another screen covers this one or the app is not in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const [isInForeground, setIsInForeground] = useState(AppState.currentState !== 'background');

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      setIsInForeground(status === 'active');
    });
    return () => subscription.remove();
  }, []);

  return isFocused && isInForeground;
}
