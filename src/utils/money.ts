export const CENTS_PER_DOLLAR = 100;

const createFormatter = (fractionDigits: number) =>
  new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency: 'USD',
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });

const wholeDollarFormatter = createFormatter(0);
const exactFormatter = createFormatter(2);

/** Formats a figure in a column of totals: "$549.00". */
export function formatAmount(cents: number): string {
  return exactFormatter.format(cents / CENTS_PER_DOLLAR);
}

/** Formats a price, omitting zero cents: "$549", "$494.10". */
export function formatCents(cents: number): string {
  const formatter = cents % CENTS_PER_DOLLAR === 0 ? wholeDollarFormatter : exactFormatter;
  return formatter.format(cents / CENTS_PER_DOLLAR);
}
