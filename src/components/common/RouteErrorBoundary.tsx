import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useGoBackFromStack } from '@/hooks/common/useGoBack';
import { baseApi } from '@/services/api/baseApi';
import { useAppDispatch } from '@/store/hooks';

import { RetryView } from './RetryView';

/** Keeps a rendering error to its own screen, so that the rest of the app stays usable. */
export function RouteErrorBoundary({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const goBack = useGoBackFromStack();
  return (
    <ErrorBoundary
      // A malformed cached response would otherwise cause the same error again.
      onReset={() => dispatch(baseApi.util.resetApiState())}
      fallbackRender={({ error, resetErrorBoundary }) => (
        <RetryView error={error} onRetry={resetErrorBoundary} onBack={goBack} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
