import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  selectThemePreference,
  themePreferenceChanged,
  unitSystemChanged,
  type ThemePreference,
} from '@/store/preferencesSlice';
import type { UnitSystem } from '@/utils/sizes';

export function usePreferences() {
  const dispatch = useAppDispatch();
  return {
    theme: useAppSelector(selectThemePreference),
    unitSystem: useUnitSystem(),
    setTheme: (theme: ThemePreference) => dispatch(themePreferenceChanged(theme)),
    setUnitSystem: (unitSystem: UnitSystem) => dispatch(unitSystemChanged(unitSystem)),
  };
}
