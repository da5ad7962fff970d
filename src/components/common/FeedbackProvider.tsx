import { createContext, useCallback, useMemo, useState, type PropsWithChildren } from 'react';

import {
  FeedbackActionsContext,
  type BottomBarLayout,
  type RetryPrompt,
  type ToastOptions,
} from '@/hooks/common/useFeedback';

interface FeedbackState {
  toast: ToastOptions | null;
  retryPrompt?: RetryPrompt;
  topLayerId?: string;
  bottomBar?: BottomBarLayout;
}

export const FeedbackStateContext = createContext<FeedbackState>({ toast: null });

/** Returns the newest item, and a function that adds one and returns its remover. */
function useStack<Item>() {
  const [items, setItems] = useState<Item[]>([]);
  const pushItem = useCallback((item: Item) => {
    setItems((currentItems) => [...currentItems, item]);
    return () => setItems((currentItems) => currentItems.filter((other) => other !== item));
  }, []);
  return [items.at(-1), pushItem] as const;
}

/** Holds the current toast and Retry prompt. The topmost `FeedbackLayer` draws them. */
export function FeedbackProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [retryPrompt, addRetryPrompt] = useStack<RetryPrompt>();
  const [topLayerId, registerLayer] = useStack<string>();
  const [bottomBar, registerBottomBar] = useStack<BottomBarLayout>();
  const actions = useMemo(
    () => ({ setToast, addRetryPrompt, registerLayer, registerBottomBar }),
    [addRetryPrompt, registerLayer, registerBottomBar],
  );

  return (
    <FeedbackActionsContext value={actions}>
      <FeedbackStateContext value={{ toast, retryPrompt, topLayerId, bottomBar }}>
        {children}
      </FeedbackStateContext>
    </FeedbackActionsContext>
  );
}
