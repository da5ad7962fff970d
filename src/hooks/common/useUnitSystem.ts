import { useAppSelector } from '@/store/hooks';
import { selectUnitSystem } from '@/store/preferencesSlice';
import type { UnitSystem } from '@/utils/sizes';

export function useUnitSystem(): UnitSystem {
  return useAppSelector(selectUnitSystem);
}
