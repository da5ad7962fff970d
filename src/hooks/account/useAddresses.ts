import { useListAddressesQuery } from '@/services/api/generatedApi';

import { useSession } from './useSession';

/** The customer's addresses, the default first. A guest's query is skipped. */
export function useAddresses() {
  const { isSignedIn } = useSession();
  return useListAddressesQuery(undefined, { skip: !isSignedIn });
}
