/** Dominant colors of a photo: k-means in Lab, on a histogram instead of on every pixel. */

import { computeSquaredDistance, convertHexToLab, formatHex, type Lab } from './lab';
import { buildHistogram, type HistogramBin, type Pixels } from './pixels';

export interface Swatch {
  hex: string;
  /** Fraction of the photo. */
  share: number;
}

const SWATCH_COUNT = 5;
const MAX_ITERATIONS = 12;
/** Colors closer than this Lab distance differ only by noise, and never seed two clusters. */
const MIN_SEED_DISTANCE = 3;
/** Clustering stops once no centroid moves by this Lab distance, which is invisible. */
const CONVERGED_DISTANCE = 0.5;
/** A color that covers less of the photo is too small to be suggested as its accent. */
const MIN_ACCENT_SHARE = 0.001;

const countPixels = (bins: HistogramBin[]) => bins.reduce((sum, bin) => sum + bin.pixelCount, 0);

function findNearestIndex({ l, a, b }: Lab, centroids: Lab[]): number {
  let nearestIndex = 0;
  let nearestDistance = Infinity;
  for (let index = 0; index < centroids.length; index += 1) {
    // computeSquaredDistance is inlined: without a JIT, its calls dominate the clustering time.
    const centroid = centroids[index];
    const deltaL = l - centroid.l;
    const deltaA = a - centroid.a;
    const deltaB = b - centroid.b;
    const distance = deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
    if (distance < nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}

function computeNearestSquaredDistance(color: Lab, palette: Lab[]): number {
  return computeSquaredDistance(color, palette[findNearestIndex(color, palette)]);
}

/** Returns the bin with the highest positive score. */
function findBestBin(bins: HistogramBin[], computeScore: (bin: HistogramBin) => number) {
  let bestBin: HistogramBin | undefined;
  let bestScore = 0;
  for (const bin of bins) {
    const score = computeScore(bin);
    if (score > bestScore) {
      bestBin = bin;
      bestScore = score;
    }
  }
  return bestBin;
}

/** k-means++ without randomness: each seed is the bin that k-means++ would most likely draw. */
function chooseSeeds(bins: HistogramBin[]): Lab[] {
  const seeds: Lab[] = [];
  let seedBin = findBestBin(bins, (bin) => bin.pixelCount);
  while (seedBin) {
    seeds.push(seedBin.lab);
    if (seeds.length === SWATCH_COUNT) break;
    seedBin = findBestBin(bins, ({ lab, pixelCount }) => {
      const squaredDistance = computeNearestSquaredDistance(lab, seeds);
      return squaredDistance < MIN_SEED_DISTANCE ** 2 ? 0 : squaredDistance * pixelCount;
    });
  }
  return seeds;
}

function assignClusters(bins: HistogramBin[], centroids: Lab[]): HistogramBin[][] {
  const clusters = centroids.map((): HistogramBin[] => []);
  for (const bin of bins) clusters[findNearestIndex(bin.lab, centroids)].push(bin);
  return clusters.filter((cluster) => cluster.length > 0);
}

function computeCentroid(cluster: HistogramBin[]): Lab {
  let [l, a, b, totalCount] = [0, 0, 0, 0];
  for (const { lab, pixelCount } of cluster) {
    l += lab.l * pixelCount;
    a += lab.a * pixelCount;
    b += lab.b * pixelCount;
    totalCount += pixelCount;
  }
  return { l: l / totalCount, a: a / totalCount, b: b / totalCount };
}

function clusterBins(bins: HistogramBin[]): HistogramBin[][] {
  let centroids = chooseSeeds(bins);
  let clusters = assignClusters(bins, centroids);
  for (let iteration = 1; iteration < MAX_ITERATIONS; iteration += 1) {
    const previousCentroids = centroids;
    centroids = clusters.map(computeCentroid);
    const hasConverged = centroids.every(
      (centroid, index) =>
        computeSquaredDistance(centroid, previousCentroids[index]) < CONVERGED_DISTANCE ** 2,
    );
    if (hasConverged) break;
    clusters = assignClusters(bins, centroids);
  }
  return clusters;
}

function buildSwatch(cluster: HistogramBin[], photoPixelCount: number): Swatch {
  const pixelCount = countPixels(cluster);
  const averageChannel = (channel: number) =>
    cluster.reduce((sum, bin) => sum + bin.rgb[channel] * bin.pixelCount, 0) / pixelCount;
  return {
    hex: formatHex([averageChannel(0), averageChannel(1), averageChannel(2)]),
    share: pixelCount / photoPixelCount,
  };
}

/** Returns five swatches, the largest first, or fewer if the photo has fewer colors. */
export function extractPalette(pixels: Pixels): Swatch[] {
  return clusterBins(buildHistogram(pixels))
    .map((cluster) => buildSwatch(cluster, pixels.width * pixels.height))
    .sort((first, second) => second.share - first.share);
}

/** Returns the photo's color that is most vivid and least like `palette`. */
export function findAccentColor(pixels: Pixels, palette: string[]): string {
  const paletteColors = palette.map(convertHexToLab);
  const minPixelCount = MIN_ACCENT_SHARE * pixels.width * pixels.height;
  const accentBin = findBestBin(buildHistogram(pixels), ({ lab, pixelCount }) => {
    if (pixelCount < minPixelCount) return 0;
    return computeNearestSquaredDistance(lab, paletteColors) * Math.hypot(lab.a, lab.b);
  });
  return accentBin ? formatHex(accentBin.rgb) : palette[0];
}
