import { useGetHomeQuery } from '@/services/api/generatedApi';

export function useHome() {
  // The tab stays mounted, so returning to the foreground is its occasion to refetch.
  return useGetHomeQuery(undefined, { refetchOnFocus: true });
}
