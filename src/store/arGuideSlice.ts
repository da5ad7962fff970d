import { createSlice } from '@reduxjs/toolkit';
import { boolean, object } from 'yup';

export const arGuideSchema = object({ isCompleted: boolean().required() });

export const arGuideSlice = createSlice({
  name: 'arGuide',
  initialState: { isCompleted: false },
  reducers: {
    arGuideCompleted(state) {
      state.isCompleted = true;
    },
  },
  selectors: { selectIsArGuideCompleted: (state) => state.isCompleted },
});

export const { arGuideCompleted } = arGuideSlice.actions;
export const { selectIsArGuideCompleted } = arGuideSlice.selectors;
