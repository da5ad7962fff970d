import { useCatalogIndexSync } from '@/hooks/useCatalogIndex';
import { usePaymentWatcher } from '@/hooks/usePaymentWatcher';
import { usePushTaps } from '@/hooks/usePushTaps';
import { useRefetchTriggers } from '@/hooks/useRefetchTriggers';
import { useSignInOnExpiry } from '@/hooks/useSignInOnExpiry';

/** Runs the hooks that last as long as the app. It mounts once navigation is ready. */
export function AppEffects() {
  useRefetchTriggers();
  useSignInOnExpiry();
  usePaymentWatcher();
  usePushTaps();
  useCatalogIndexSync();
  return null;
}
