import { useListComparedRugsQuery } from '@/services/api/comparisonApi';
import { MAX_COMPARED_RUGS } from '@/utils/comparison';

/** `rugIds` can come from a link, so it may be missing, repeat an id or be too long. */
export function useComparedRugs(rugIds: string[] = []) {
  return useListComparedRugsQuery([...new Set(rugIds)].slice(0, MAX_COMPARED_RUGS));
}
