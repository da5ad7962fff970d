import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';

import { useTheme } from '@/theme';

import { AppEffects } from './AppEffects';
import { linking } from './linking';
import { RootNavigator } from './RootNavigator';

export function AppNavigation() {
  const { colors, scheme } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        border: colors.border,
        card: colors.background,
        primary: colors.primary,
        text: colors.foreground,
      },
    }),
    [colors, scheme],
  );

  return (
    <NavigationContainer
      linking={linking}
      theme={navigationTheme}
      onReady={() => {
        setIsReady(true);
        hideSplashScreen();
      }}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <RootNavigator />
      {isReady && <AppEffects />}
    </NavigationContainer>
  );
}
