import { number, object, string, type InferType } from 'yup';

/** What the cart and the wishlist keep on the device to draw a rug. */
export const rugSummarySchema = object({
  id: string().required(),
  name: string().required(),
  shape: string().required(),
  imageUrl: string().required(),
  imagePlaceholder: string().defined(),
  imageAspectRatio: number().positive().required(),
  fromPriceCents: number().integer().required(),
});

export const variantSummarySchema = object({
  id: string().required(),
  widthCm: number().required(),
  lengthCm: number().required(),
  priceCents: number().integer().required(),
  stock: number().integer().required(),
  leadTimeWeeks: number().required(),
});

export type RugSummary = InferType<typeof rugSummarySchema>;
export type VariantSummary = InferType<typeof variantSummarySchema>;

export function toRugSummary(rug: RugSummary): RugSummary {
  const { id, name, shape, imageUrl, imagePlaceholder, imageAspectRatio, fromPriceCents } = rug;
  return { id, name, shape, imageUrl, imagePlaceholder, imageAspectRatio, fromPriceCents };
}
