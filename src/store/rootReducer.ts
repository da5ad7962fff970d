import { combineReducers } from '@reduxjs/toolkit';

import { cachedApiReducer } from './catalogCache';
import { persistSlice } from './persistence';
import { preferencesSchema, preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import { arGuideSchema, arGuideSlice } from './arGuideSlice';
import { floorMeasurementSlice } from './floorMeasurementSlice';

export const rootReducer = combineReducers({
  api: cachedApiReducer,
  arGuide: persistSlice('arGuide', arGuideSlice.reducer, arGuideSchema),
  floorMeasurement: floorMeasurementSlice.reducer,
  preferences: persistSlice('preferences', preferencesSlice.reducer, preferencesSchema),
  session: sessionSlice.reducer,
});
