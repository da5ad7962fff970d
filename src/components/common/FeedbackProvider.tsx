import { createContext, useMemo, useState, type PropsWithChildren } from 'react';

import {
  FeedbackActionsContext,
  type FeedbackActions,
  type RetryPrompt,
  type ToastOptions,
} from '@/hooks/useFeedback';

interface FeedbackState {
  toast: ToastOptions | null;
  retryPrompt: RetryPrompt | null;
  topLayerId?: string;
}

export const FeedbackStateContext = createContext<FeedbackState>({
  toast: null,
  retryPrompt: null,
});

/** Holds the current toast and Retry prompt. The topmost `FeedbackLayer` draws them. */
export function FeedbackProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [retryPrompt, setRetryPrompt] = useState<RetryPrompt | null>(null);
  const [layerIds, setLayerIds] = useState<string[]>([]);

  const actions = useMemo<FeedbackActions>(
    () => ({
      setToast,
      setRetryPrompt,
      registerLayer(layerId) {
        setLayerIds((currentIds) => [...currentIds, layerId]);
        return () => setLayerIds((currentIds) => currentIds.filter((id) => id !== layerId));
      },
    }),
    [],
  );

  return (
    <FeedbackActionsContext value={actions}>
      <FeedbackStateContext value={{ toast, retryPrompt, topLayerId: layerIds.at(-1) }}>
        {children}
      </FeedbackStateContext>
    </FeedbackActionsContext>
  );
}
