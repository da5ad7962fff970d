import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGoBackFromStack } from '@/hooks/common/useGoBack';
import { ScreenInsetsContext, useScreenInsets } from '@/hooks/common/useScreenInsets';
import { isConnectionError, type RequestError } from '@/services/api/errors';

import { CachedContentBanner } from './CachedContentBanner';
import { RetryView } from './RetryView';

/** The part of an RTK Query result that decides what a screen shows. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: RequestError;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  /** Returns a page for a particular error, or undefined for the default handling. */
  renderError?: (error: RequestError) => ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query as a skeleton, as Retry, or as content, under a banner if a refetch failed. */
export function QueryBoundary<Data>({
  query: { currentData, error, isFetching, refetch },
  skeleton,
  renderError,
  children,
}: QueryBoundaryProps<Data>) {
  const goBack = useGoBackFromStack();
  const insets = useScreenInsets();
  const isOffline = isConnectionError(error);
  const top = isOffline ? 0 : insets.top;
  const contentInsets = useMemo(() => ({ top, bottom: insets.bottom }), [top, insets.bottom]);

  const errorPage = error && renderError?.(error);
  if (errorPage) return errorPage;
  if (currentData === undefined) {
    if (!error) return skeleton;
    return <RetryView error={error} retrying={isFetching} onRetry={refetch} onBack={goBack} />;
  }
  return (
    <View style={styles.container}>
      {isOffline && <CachedContentBanner retrying={isFetching} onRetry={refetch} />}
      <ScreenInsetsContext value={contentInsets}>
        <View style={styles.container}>{children(currentData)}</View>
      </ScreenInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
