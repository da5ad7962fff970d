import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { AppProviders } from '@/components/common/AppProviders';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { Services } from '@/services/types';
import { createAppStore, restoreAppStore } from '@/store/createAppStore';
import { fontAssets } from '@/theme/fontAssets';

void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createAppStore(services));
  const [isStoreRestored, setIsStoreRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => {
    const restoration = restoreAppStore(store).finally(() => setIsStoreRestored(true));
    return () => void restoration.then((stopPersisting) => stopPersisting());
  }, [store]);

  // If a font fails to load, the system font takes its place.
  if (!isStoreRestored || !(areFontsLoaded || fontError)) return null;
  return (
    <AppProviders services={services} store={store}>
      <AppNavigation />
    </AppProviders>
  );
}
