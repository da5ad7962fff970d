import { boolean, number, object, string, type InferType } from 'yup';

import { rugSummarySchema, toRugSummary, type RugSummary, type VariantSummary } from './rugSummary';

export const MAX_LINE_QTY = 10;
export const MAX_CART_LINES = 50;

const termsSchema = object({
  unitPriceCents: number().integer().positive().required(),
  /** Units beyond this quantity are made to order. */
  availableQty: number().integer().min(0).required(),
});

export const storedCartLineSchema = termsSchema.shape({
  variantId: string().required(),
  qty: number().integer().min(1).max(MAX_LINE_QTY).required(),
  rug: rugSummarySchema.required(),
  widthCm: number().required(),
  lengthCm: number().required(),
  leadTimeWeeks: number().required(),
  isRetired: boolean().required(),
  addedAt: string().required(),
  /** The terms that the shopper last saw. A difference from the current ones is a notice. */
  acknowledgedTerms: termsSchema.required(),
});

type LineTerms = InferType<typeof termsSchema>;
export type StoredCartLine = InferType<typeof storedCartLineSchema>;

export interface LineChange {
  kind: 'price' | 'availability';
  line: StoredCartLine;
}

export function getLineTerms({ unitPriceCents, availableQty }: LineTerms): LineTerms {
  return { unitPriceCents, availableQty };
}

export function createCartLine(rug: RugSummary, variant: VariantSummary): StoredCartLine {
  const terms = { unitPriceCents: variant.priceCents, availableQty: variant.stock };
  return {
    ...terms,
    variantId: variant.id,
    qty: 1,
    rug: toRugSummary(rug),
    widthCm: variant.widthCm,
    lengthCm: variant.lengthCm,
    leadTimeWeeks: variant.leadTimeWeeks,
    isRetired: false,
    addedAt: new Date().toISOString(),
    acknowledgedTerms: terms,
  };
}

function getMadeToOrderQty(line: StoredCartLine, terms: LineTerms = line): number {
  return Math.max(0, line.qty - terms.availableQty);
}

export function listPurchasableLines(lines: StoredCartLine[]): StoredCartLine[] {
  return lines.filter((line) => !line.isRetired);
}

export function computeSubtotalCents(lines: StoredCartLine[]): number {
  return listPurchasableLines(lines).reduce((sum, line) => sum + line.unitPriceCents * line.qty, 0);
}

export function listLineChanges(lines: StoredCartLine[]): LineChange[] {
  return listPurchasableLines(lines).flatMap((line) => {
    const changes: LineChange[] = [];
    if (line.unitPriceCents !== line.acknowledgedTerms.unitPriceCents) {
      changes.push({ kind: 'price', line });
    }
    if (getMadeToOrderQty(line) !== getMadeToOrderQty(line, line.acknowledgedTerms)) {
      changes.push({ kind: 'availability', line });
    }
    return changes;
  });
}

/** What the shopper agrees to buy, in an order that does not depend on how the cart is sorted. */
export function toCheckoutItems(lines: StoredCartLine[]) {
  return listPurchasableLines(lines)
    .map((line) => ({
      variantId: line.variantId,
      qty: line.qty,
      unitPriceCents: line.unitPriceCents,
      madeToOrderQty: getMadeToOrderQty(line),
    }))
    .sort((first, second) => first.variantId.localeCompare(second.variantId));
}

export function haveSameCheckoutItems(first: StoredCartLine[], second: StoredCartLine[]): boolean {
  return JSON.stringify(toCheckoutItems(first)) === JSON.stringify(toCheckoutItems(second));
}
