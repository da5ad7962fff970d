import type { PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext } from '@/hooks/common/useServices';
import type { Services } from '@/services/types';
import type { AppStore } from '@/store/createAppStore';
import { useAppSelector } from '@/store/hooks';
import { selectThemePreference } from '@/store/preferencesSlice';
import { ThemeProvider } from '@/theme';

import { FeedbackLayer } from './FeedbackLayer';
import { FeedbackProvider } from './FeedbackProvider';

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
  store: AppStore;
}

export function AppProviders({ services, store, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <PreferredThemeProvider>
              <FeedbackProvider>
                <FeedbackLayer>{children}</FeedbackLayer>
              </FeedbackProvider>
            </PreferredThemeProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function PreferredThemeProvider({ children }: PropsWithChildren) {
  const preference = useAppSelector(selectThemePreference);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return (
    <ThemeProvider scheme={preference === 'system' ? systemScheme : preference}>
      {children}
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
