import { useGetRugQuery } from '@/services/api/generatedApi';

/** `rugId` is an id or a slug. */
export function useRug(rugId: string) {
  return useGetRugQuery({ rugId });
}
