import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, renderHook } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';

import { AppProviders } from '@/components/common/AppProviders';
import { linking } from '@/navigation/linking';
import type { RootStackParamList, MainTabParamList } from '@/navigation/types';

import { createTestStore, type TestStoreOptions } from './store';

type ParamList = RootStackParamList & MainTabParamList;

const Stack = createNativeStackNavigator();
const ROUTE_NAMES = Object.keys(linking.config?.screens ?? {});
const EmptyScreen = () => null;

/** Builds the app's providers around a stack in which every route but `routeName` is empty. */
async function createTestEnvironment(
  routeName: string,
  params: object | undefined,
  options: TestStoreOptions,
) {
  const { store, services } = await createTestStore(options);
  const navigationRef = createNavigationContainerRef<RootStackParamList>();

  function TestNavigator({ renderContent }: { renderContent: (props: object) => ReactElement }) {
    return (
      <AppProviders services={services} store={store}>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name={routeName} initialParams={params}>
              {renderContent}
            </Stack.Screen>
            {ROUTE_NAMES.filter((name) => name !== routeName).map((name) => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    );
  }

  function Wrapper({ children }: PropsWithChildren) {
    return <TestNavigator renderContent={() => <>{children}</>} />;
  }

  return { TestNavigator, Wrapper, handles: { store, services, navigationRef } };
}

async function flushEffects(): Promise<void> {
  await act(async () => undefined);
}

export async function renderWithProviders(element: ReactElement, options: TestStoreOptions = {}) {
  const { Wrapper, handles } = await createTestEnvironment('Home', undefined, options);
  const result = render(element, { wrapper: Wrapper });
  await flushEffects();
  return { ...result, ...handles };
}

export async function renderHookWithProviders<Result>(
  useHook: () => Result,
  options: TestStoreOptions = {},
) {
  const { Wrapper, handles } = await createTestEnvironment('Home', undefined, options);
  const result = renderHook(useHook, { wrapper: Wrapper });
  await flushEffects();
  return { ...result, ...handles };
}

export async function renderScreen<Name extends keyof ParamList, Props extends object>(
  routeName: Name,
  ScreenComponent: ComponentType<Props>,
  { params, ...options }: TestStoreOptions & { params?: ParamList[Name] } = {},
) {
  const { TestNavigator, handles } = await createTestEnvironment(routeName, params, options);
  const result = render(
    <TestNavigator renderContent={(props) => <ScreenComponent {...(props as Props)} />} />,
  );
  await flushEffects();
  return { ...result, ...handles };
}
