import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { object, string } from 'yup';

import { DEVICE_REGION_CODE } from '@/i18n';
import type { ColorScheme } from '@/theme';
import type { UnitSystem } from '@/utils/sizes';

export type ThemePreference = ColorScheme | 'system';

interface PreferencesState {
  theme: ThemePreference;
  /** Null follows the device's region. */
  unitSystem: UnitSystem | null;
}

const REGION_UNIT_SYSTEM: UnitSystem = DEVICE_REGION_CODE === 'US' ? 'imperial' : 'metric';

const initialState: PreferencesState = { theme: 'system', unitSystem: null };

export const preferencesSchema = object({
  theme: string().oneOf(['system', 'light', 'dark']).required(),
  unitSystem: string().oneOf(['imperial', 'metric']).nullable().defined(),
});

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themePreferenceChanged(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
    unitSystemChanged(state, action: PayloadAction<UnitSystem>) {
      state.unitSystem = action.payload;
    },
  },
  selectors: {
    selectThemePreference: (state) => state.theme,
    selectUnitSystem: (state) => state.unitSystem ?? REGION_UNIT_SYSTEM,
  },
});

export const { themePreferenceChanged, unitSystemChanged } = preferencesSlice.actions;
export const { selectThemePreference, selectUnitSystem } = preferencesSlice.selectors;
