import { boolean, object, string, type InferType } from 'yup';

import { rugSummarySchema, variantSummarySchema } from './rugSummary';

export const MAX_WISHLIST_RUGS = 500;

export const storedSavedRugSchema = object({
  rug: rugSummarySchema.required(),
  variantId: string().nullable().defined(),
  /** Like `shareUrl`, null until the server has described the rug. */
  variant: variantSummarySchema.nullable().defined(),
  shareUrl: string().nullable().defined(),
  isRetired: boolean().required(),
  addedAt: string().required(),
});

export type StoredSavedRug = InferType<typeof storedSavedRugSchema>;
