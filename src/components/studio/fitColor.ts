const GOOD_FIT_RATIO = 0.6;

/** The color token for a fraction of the available points. */
export function getFitColor(ratio: number) {
  return ratio >= GOOD_FIT_RATIO ? 'success' : 'warning';
}
