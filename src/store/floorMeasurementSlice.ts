/** Carries MeasureFloor's result to the screen that opened it; route params hold no callbacks. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Size } from '@/utils/sizes';

const initialState: { floorSize: Size | null } = { floorSize: null };

export const floorMeasurementSlice = createSlice({
  name: 'floorMeasurement',
  initialState,
  reducers: {
    floorMeasured: (_state, action: PayloadAction<Size>) => ({ floorSize: action.payload }),
    floorMeasurementConsumed: () => initialState,
  },
  selectors: { selectMeasuredFloorSize: (state) => state.floorSize },
});

export const { floorMeasured, floorMeasurementConsumed } = floorMeasurementSlice.actions;
export const { selectMeasuredFloorSize } = floorMeasurementSlice.selectors;
