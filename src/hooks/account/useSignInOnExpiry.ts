import { useNavigation } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';

import { sessionExpired } from '@/services/api/sessionExpired';
import { useAppStore } from '@/store/hooks';

export function useSignInOnExpiry(): void {
  const store = useAppStore();
  const navigation = useNavigation();

  useEffect(() => {
    const effect = () => navigation.navigate('SignIn');
    const removeListener = store.dispatch(addListener({ actionCreator: sessionExpired, effect }));
    return () => removeListener();
  }, [store, navigation]);
}
