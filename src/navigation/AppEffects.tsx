import { usePushTaps } from '@/hooks/account/usePushTaps';
import { useSignInOnExpiry } from '@/hooks/account/useSignInOnExpiry';
import { usePaymentWatcher } from '@/hooks/cart/usePaymentWatcher';
import { useRefetchTriggers } from '@/hooks/common/useRefetchTriggers';
import { useCatalogIndexSync } from '@/hooks/studio/useCatalogIndex';

/** Runs the hooks that last as long as the app. It mounts once navigation is ready. */
export function AppEffects() {
  useRefetchTriggers();
  useSignInOnExpiry();
  usePaymentWatcher();
  usePushTaps();
  useCatalogIndexSync();
  return null;
}
