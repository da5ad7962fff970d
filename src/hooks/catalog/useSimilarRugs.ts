import { useListSimilarRugsQuery } from '@/services/api/generatedApi';

export function useSimilarRugs(rugId: string) {
  return useListSimilarRugsQuery({ rugId });
}
