import { convertRgbToLab, formatHex, type Lab, type Rgb } from './lab';

/** Side of the square to which a photo is scaled before its colors are read. */
export const THUMBNAIL_SIZE_PX = 128;

/** Rows of RGBA bytes, from the top left. Alpha is ignored. */
export interface Pixels {
  width: number;
  height: number;
  data: Uint8Array | Uint8ClampedArray;
}

/** The pixels whose channels agree in their four high bits. */
export interface HistogramBin {
  rgb: Rgb;
  lab: Lab;
  pixelCount: number;
}

const BYTES_PER_PIXEL = 4;
const BIN_COUNT = 16 ** 3;
const SAMPLE_OFFSETS_PX = [-1, 0, 1];

/** Returns the bins that hold a pixel, each with the mean color of its pixels. */
export function buildHistogram({ data }: Pixels): HistogramBin[] {
  const pixelCounts = new Uint32Array(BIN_COUNT);
  const redSums = new Uint32Array(BIN_COUNT);
  const greenSums = new Uint32Array(BIN_COUNT);
  const blueSums = new Uint32Array(BIN_COUNT);
  const byteCount = data.length;
  for (let offset = 0; offset < byteCount; offset += BYTES_PER_PIXEL) {
    const red = data[offset];
    const green = data[offset + 1];
    const blue = data[offset + 2];
    const binIndex = ((red >> 4) << 8) | (green & 0xf0) | (blue >> 4);
    pixelCounts[binIndex] += 1;
    redSums[binIndex] += red;
    greenSums[binIndex] += green;
    blueSums[binIndex] += blue;
  }

  const bins: HistogramBin[] = [];
  for (let binIndex = 0; binIndex < BIN_COUNT; binIndex += 1) {
    const pixelCount = pixelCounts[binIndex];
    if (pixelCount === 0) continue;
    const red = Math.round(redSums[binIndex] / pixelCount);
    const green = Math.round(greenSums[binIndex] / pixelCount);
    const blue = Math.round(blueSums[binIndex] / pixelCount);
    bins.push({ rgb: [red, green, blue], lab: convertRgbToLab(red, green, blue), pixelCount });
  }
  return bins;
}

/** Returns the mean color around a point, which is given as fractions of the width and height. */
export function sampleColor({ width, height, data }: Pixels, xRatio: number, yRatio: number) {
  const listCoordinates = (ratio: number, extent: number) =>
    SAMPLE_OFFSETS_PX.map((offset) => Math.floor(ratio * extent) + offset).filter(
      (coordinate) => coordinate >= 0 && coordinate < extent,
    );
  const offsets = listCoordinates(yRatio, height).flatMap((y) =>
    listCoordinates(xRatio, width).map((x) => (y * width + x) * BYTES_PER_PIXEL),
  );
  const averageChannel = (channel: number) =>
    offsets.reduce((sum, offset) => sum + data[offset + channel], 0) / offsets.length;
  return formatHex([averageChannel(0), averageChannel(1), averageChannel(2)]);
}
