import type { ViroARHitTestResult, ViroARScene } from '@reactvision/react-viro';
import { PixelRatio } from 'react-native';

import type { Point } from '@/utils/geometry/primitives';
import type { WorldPoint } from '@/utils/geometry/worldSpace';

export const HIT_TEST_TIMEOUT_MS = 1000;

/** Every other result type is an estimate, or lies outside a detected plane. */
export function toPlaneHits(results: ViroARHitTestResult[]): WorldPoint[] {
  return results
    .filter(({ type }) => type === 'ExistingPlaneUsingExtent')
    .map(({ transform }) => transform.position);
}

/** Viro 3.0.1 takes integer physical pixels, and its promise may never settle. */
export function findPlaneHits(scene: ViroARScene, { x, y }: Point): Promise<WorldPoint[]> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve([]), HIT_TEST_TIMEOUT_MS);
    scene
      .performARHitTestWithPoint(
        PixelRatio.getPixelSizeForLayoutSize(x),
        PixelRatio.getPixelSizeForLayoutSize(y),
      )
      .then(toPlaneHits)
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(timer));
  });
}
