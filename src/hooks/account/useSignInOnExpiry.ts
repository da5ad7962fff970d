import { useNavigation } from '@react-navigation/native';

import { useSessionExpiry } from './useSessionExpiry';

export function useSignInOnExpiry(): void {
  const navigation = useNavigation();
  useSessionExpiry(() => navigation.navigate('SignIn'));
}
