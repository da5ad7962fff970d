import type { Lab } from './lab';

const { abs, atan2, cos, exp, sin, sqrt, PI } = Math;
const FULL_TURN = 2 * PI;
const DEGREE = PI / 180;
// Hues exactly opposite each other can differ by slightly more than π after rounding.
const HALF_TURN_LIMIT = PI + 1e-12;

/** Rises from 0 for grey towards 1 for a vivid color. */
function computeChromaWeight(chroma: number): number {
  const cube = chroma * chroma * chroma;
  const seventhPower = cube * cube * chroma;
  return sqrt(seventhPower / (seventhPower + 25 ** 7));
}

function computeHue(a: number, b: number): number {
  const angle = atan2(b, a);
  return angle < 0 ? angle + FULL_TURN : angle;
}

/**
 * The CIEDE2000 color difference, following Sharma, Wu and Dalal (2005), with angles in radians.
 * Their special cases for zero chroma are omitted: the hue term is then zero whatever the hue.
 */
export function computeCiede2000(first: Lab, second: Lab): number {
  const { l: l1, a: a1, b: b1 } = first;
  const { l: l2, a: a2, b: b2 } = second;
  const meanLabChroma = (sqrt(a1 * a1 + b1 * b1) + sqrt(a2 * a2 + b2 * b2)) / 2;
  const aScale = 1.5 - computeChromaWeight(meanLabChroma) / 2;
  const scaledA1 = a1 * aScale;
  const scaledA2 = a2 * aScale;
  const chroma1 = sqrt(scaledA1 * scaledA1 + b1 * b1);
  const chroma2 = sqrt(scaledA2 * scaledA2 + b2 * b2);
  const hue1 = computeHue(scaledA1, b1);
  const hue2 = computeHue(scaledA2, b2);

  let deltaHue = hue2 - hue1;
  let meanHue = (hue1 + hue2) / 2;
  if (abs(deltaHue) > HALF_TURN_LIMIT) {
    deltaHue += deltaHue > 0 ? -FULL_TURN : FULL_TURN;
    meanHue += meanHue < PI ? PI : -PI;
  }

  const meanChroma = (chroma1 + chroma2) / 2;
  const lightnessOffset = (l1 + l2) / 2 - 50;
  const squaredOffset = lightnessOffset * lightnessOffset;
  const hueWeight =
    1 -
    0.17 * cos(meanHue - 30 * DEGREE) +
    0.24 * cos(2 * meanHue) +
    0.32 * cos(3 * meanHue + 6 * DEGREE) -
    0.2 * cos(4 * meanHue - 63 * DEGREE);
  const blueOffset = (meanHue / DEGREE - 275) / 25;
  const rotation =
    -2 * computeChromaWeight(meanChroma) * sin(60 * DEGREE * exp(-blueOffset * blueOffset));

  const lightnessTerm = (l2 - l1) / (1 + (0.015 * squaredOffset) / sqrt(20 + squaredOffset));
  const chromaTerm = (chroma2 - chroma1) / (1 + 0.045 * meanChroma);
  const hueTerm =
    (2 * sqrt(chroma1 * chroma2) * sin(deltaHue / 2)) / (1 + 0.015 * meanChroma * hueWeight);
  return sqrt(
    lightnessTerm * lightnessTerm +
      chromaTerm * chromaTerm +
      hueTerm * hueTerm +
      rotation * chromaTerm * hueTerm,
  );
}
