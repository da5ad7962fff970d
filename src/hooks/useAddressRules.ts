import { useGetAddressRulesQuery } from '@/services/api/generatedApi';

/** The rules change only with a server release, so one fetch serves every screen. */
export function useAddressRules() {
  return useGetAddressRulesQuery(undefined, { refetchOnMountOrArgChange: false });
}
