import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { array, number, object, string } from 'yup';

import type { ReviewFormValues } from '@/utils/reviewForm';

import { customerDataCleared } from './sessionSlice';

interface ReviewDraft extends ReviewFormValues {
  orderLineId: string;
}

export const reviewDraftsSchema = object({
  drafts: array(
    object({
      orderLineId: string().required(),
      stars: number().required(),
      body: string().defined(),
    }),
  ).required(),
});

const initialState: { drafts: ReviewDraft[] } = { drafts: [] };

function omitDraft(drafts: ReviewDraft[], orderLineId: string): ReviewDraft[] {
  return drafts.filter((draft) => draft.orderLineId !== orderLineId);
}

export const reviewDraftsSlice = createSlice({
  name: 'reviewDrafts',
  initialState,
  reducers: {
    reviewDraftChanged(state, { payload }: PayloadAction<ReviewDraft>) {
      state.drafts = [...omitDraft(state.drafts, payload.orderLineId), payload];
    },
    reviewSubmitted(state, { payload }: PayloadAction<{ orderLineId: string }>) {
      state.drafts = omitDraft(state.drafts, payload.orderLineId);
    },
  },
  extraReducers: (builder) => builder.addCase(customerDataCleared, () => initialState),
  selectors: {
    selectReviewDraft: (state, orderLineId: string) =>
      state.drafts.find((draft) => draft.orderLineId === orderLineId),
  },
});

export const { reviewDraftChanged, reviewSubmitted } = reviewDraftsSlice.actions;
export const { selectReviewDraft } = reviewDraftsSlice.selectors;
