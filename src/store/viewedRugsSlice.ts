import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { array, number, object, string } from 'yup';

import type { RugCard } from '@/services/api/generatedApi';
import { rugSummarySchema, toRugSummary, type RugSummary } from '@/utils/rugSummary';

import { customerDataCleared } from './sessionSlice';

export const MAX_RECENT_RUGS = 12;

interface ViewedRugsState {
  /** Most recent first. */
  recentRugs: RugCard[];
  /** What the Product screen shows while its request is pending. */
  tappedRug: RugSummary | null;
}

const initialState: ViewedRugsState = { recentRugs: [], tappedRug: null };

const rugCardSchema = rugSummarySchema.shape({
  slug: string().required(),
  colorFamily: string().required(),
  materials: array(string().required()).required(),
  variantCount: number().required(),
  ratingAvg: number().required(),
  ratingCount: number().required(),
});

export const viewedRugsSchema = object({
  recentRugs: array(rugCardSchema).required(),
  tappedRug: rugSummarySchema.nullable().defined(),
});

export const viewedRugsSlice = createSlice({
  name: 'viewedRugs',
  initialState,
  reducers: {
    rugTapped(state, { payload: rug }: PayloadAction<RugSummary>) {
      state.tappedRug = toRugSummary(rug);
    },
    rugViewed(state, { payload: rug }: PayloadAction<RugCard & { active: boolean }>) {
      const otherRugs = state.recentRugs.filter(({ id }) => id !== rug.id);
      const card = rugCardSchema.cast(rug, { stripUnknown: true }) as RugCard;
      state.recentRugs = rug.active ? [card, ...otherRugs].slice(0, MAX_RECENT_RUGS) : otherRugs;
    },
    recentRugsRestored(state, { payload: rugs }: PayloadAction<RugCard[]>) {
      state.recentRugs = rugs;
    },
    recentRugsCleared: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(customerDataCleared, () => initialState),
  selectors: {
    selectRecentRugs: (state) => state.recentRugs,
    selectTappedRug: (state, rugId: string) =>
      state.tappedRug?.id === rugId ? state.tappedRug : null,
  },
});

export const { rugTapped, rugViewed, recentRugsRestored, recentRugsCleared } =
  viewedRugsSlice.actions;
export const { selectRecentRugs, selectTappedRug } = viewedRugsSlice.selectors;
