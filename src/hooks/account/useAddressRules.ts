import { useGetAddressRulesQuery } from '@/services/api/generatedApi';

/** The rules change only with a server release, so one fetch serves every screen. */
export function useAddressRules() {
  return useGetAddressRulesQuery(undefined, { refetchOnMountOrArgChange: false });
}

/** Returns `countryCode` itself until the rules have loaded. */
export function useCountryName(countryCode: string): string {
  const countries = useAddressRules().data?.countries;
  return countries?.find(({ code }) => code === countryCode)?.name ?? countryCode;
}
