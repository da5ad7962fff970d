import { useEffect, useState } from 'react';

import type { QueryState } from '@/components/common/QueryBoundary';
import {
  useReadStoredCatalogQuery,
  useRevalidateCatalogQuery,
} from '@/services/api/catalogIndexApi';
import type { MatchableCatalog } from '@/utils/catalogIndex';

/** Leaves the network and the JavaScript thread to the first screen. */
export const BACKGROUND_SYNC_DELAY_MS = 2000;

/** The stored index as soon as it is read, while the server is asked whether it has changed. */
export function useCatalogIndex(): QueryState<MatchableCatalog> {
  const { data } = useReadStoredCatalogQuery(undefined, {
    refetchOnMountOrArgChange: false,
    refetchOnReconnect: false,
  });
  const { error, isFetching, refetch } = useRevalidateCatalogQuery();
  return { currentData: data ?? undefined, error, isFetching, refetch };
}

/** Keeps the stored index current: after launch, in the foreground, and on reconnecting. */
export function useCatalogIndexSync(): void {
  const [hasStarted, setHasStarted] = useState(false);
  useRevalidateCatalogQuery(undefined, { skip: !hasStarted, refetchOnFocus: true });

  useEffect(() => {
    const timer = setTimeout(() => setHasStarted(true), BACKGROUND_SYNC_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
