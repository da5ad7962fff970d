import { useFeedback, type ToastOptions } from './useFeedback';

/** Returns `showToast`. A new toast replaces the current one. */
export function useToast(): (toast: ToastOptions) => void {
  return useFeedback().setToast;
}
