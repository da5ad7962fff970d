import { createContext, useContext } from 'react';

import type { RequestError } from '@/services/api/errors';

export interface ToastOptions {
  message: string;
  actionLabel?: string;
  onActionPress?: () => void;
}

export interface RetryPrompt {
  error: RequestError;
  retrying?: boolean;
  onRetry?: () => void;
  onBack: () => void;
}

export interface BottomBarLayout {
  /** Includes the home bar or tab bar below it. */
  height: number;
}

/** Controls what `FeedbackLayer` shows above the current screen or sheet. */
export interface FeedbackActions {
  setToast: (toast: ToastOptions | null) => void;
  /** Shows `prompt` above any earlier one, until the returned function is called. */
  addRetryPrompt: (prompt: RetryPrompt) => () => void;
  /** Makes a layer the topmost one, until the returned function is called. */
  registerLayer: (layerId: string) => () => void;
  /** Keeps toasts above a bar, until the returned function is called. */
  registerBottomBar: (layout: BottomBarLayout) => () => void;
}

export const FeedbackActionsContext = createContext<FeedbackActions | null>(null);

export function useFeedback(): FeedbackActions {
  const actions = useContext(FeedbackActionsContext);
  if (!actions) throw new Error('useFeedback requires a FeedbackProvider');
  return actions;
}
