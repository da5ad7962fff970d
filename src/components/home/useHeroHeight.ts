import { useWindowDimensions } from 'react-native';

const HERO_HEIGHT_PER_WIDTH = 1.11;
/** Leaves the main actions on the first screen of a short phone. */
const MAX_WINDOW_SHARE = 0.56;

export function useHeroHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.min(width * HERO_HEIGHT_PER_WIDTH, height * MAX_WINDOW_SHARE));
}
