/** Lays out the size guide's plan, seen from above, in centimeters. The y axis points down. */

import { FURNITURE_SIZES, type Arrangement } from './sizeGuide';
import type { Size } from './sizes';

export interface PlanRectangle {
  x: number;
  y: number;
  width: number;
  height: number;
  cornerRadius: number;
}

export interface FloorPlan {
  rug: PlanRectangle;
  /** In drawing order. */
  furniture: PlanRectangle[];
  bounds: PlanRectangle;
}

const FLOOR_MARGIN_CM = 24;
const SOFA_OVERLAP_CM = 20;
const CHAIR_SIZE_CM = 44;
const NIGHTSTAND_SIZE_CM = 42;

function centerAt(x: number, y: number, width: number, height: number, cornerRadius = 6) {
  return { x: x - width / 2, y: y - height / 2, width, height, cornerRadius };
}

/** The sofa's front edge is at y = 0. */
function layOutSofa({ widthCm, lengthCm }: Size) {
  const { widthCm: depth, lengthCm: span } = FURNITURE_SIZES.sofa;
  const coffeeTableY = 66;
  // A rug too narrow to reach the sofa is centered under the coffee table.
  const rugY = Math.max(coffeeTableY, Math.min(widthCm / 2 - SOFA_OVERLAP_CM, 95));
  return {
    rug: centerAt(0, rugY, lengthCm, widthCm),
    furniture: [
      centerAt(0, -depth / 2, span, depth, 12),
      ...[-55, 0, 55].map((x) => centerAt(x, -33, 53, 62, 8)),
      centerAt(0, coffeeTableY, 90, 46, 23),
    ],
  };
}

/** The headboard is at y = 0. */
function listBedParts() {
  const { widthCm, lengthCm } = FURNITURE_SIZES.bed;
  const nightstandX = widthCm / 2 + NIGHTSTAND_SIZE_CM / 2 + 6;
  return [
    centerAt(0, lengthCm / 2, widthCm, lengthCm, 8),
    centerAt(0, lengthCm - 70, widthCm, 140, 8),
    ...[-1, 1].flatMap((side) => [
      centerAt(side * 36, 28, 60, 34, 10),
      centerAt(side * nightstandX, NIGHTSTAND_SIZE_CM / 2, NIGHTSTAND_SIZE_CM, NIGHTSTAND_SIZE_CM),
    ]),
  ];
}

function layOutBed({ widthCm, lengthCm }: Size) {
  // The rug starts below the nightstands, and always shows at the foot of the bed.
  const rugTop = Math.max(NIGHTSTAND_SIZE_CM + 14, FURNITURE_SIZES.bed.lengthCm + 35 - widthCm);
  return { rug: centerAt(0, rugTop + widthCm / 2, lengthCm, widthCm), furniture: listBedParts() };
}

function layOutBedside({ widthCm, lengthCm }: Size) {
  const rugX = FURNITURE_SIZES.bed.widthCm / 2 + 6 + widthCm / 2;
  const rugY = NIGHTSTAND_SIZE_CM + 8 + lengthCm / 2;
  return { rug: centerAt(rugX, rugY, widthCm, lengthCm), furniture: listBedParts() };
}

function layOutTable({ widthCm, lengthCm }: Size, arrangement: 'table' | 'roundTable') {
  const { widthCm: depth, lengthCm: span } = FURNITURE_SIZES[arrangement];
  const isRound = arrangement === 'roundTable';
  const chairOffset = 14;
  const placeChair = (x: number, y: number) => centerAt(x, y, CHAIR_SIZE_CM, CHAIR_SIZE_CM, 12);
  const chairs = [-1, 1].flatMap((side) => [
    placeChair(side * (span / 2 + chairOffset), 0),
    ...(isRound ? [0] : [-38, 38]).map((x) => placeChair(x, side * (depth / 2 + chairOffset))),
  ]);
  return {
    rug: centerAt(0, 0, lengthCm, widthCm),
    furniture: [...chairs, centerAt(0, 0, span, depth, isRound ? span / 2 : 6)],
  };
}

function layOutArrangement(size: Size, arrangement: Arrangement) {
  if (arrangement === 'sofa') return layOutSofa(size);
  if (arrangement === 'bed') return layOutBed(size);
  if (arrangement === 'bedside') return layOutBedside(size);
  return layOutTable(size, arrangement);
}

export function buildFloorPlan(size: Size, arrangement: Arrangement): FloorPlan {
  const { rug, furniture } = layOutArrangement(size, arrangement);
  const parts = [rug, ...furniture];
  const left = Math.min(...parts.map(({ x }) => x)) - FLOOR_MARGIN_CM;
  const top = Math.min(...parts.map(({ y }) => y)) - FLOOR_MARGIN_CM;
  const right = Math.max(...parts.map(({ x, width }) => x + width)) + FLOOR_MARGIN_CM;
  const bottom = Math.max(...parts.map(({ y, height }) => y + height)) + FLOOR_MARGIN_CM;
  const bounds = { x: left, y: top, width: right - left, height: bottom - top, cornerRadius: 0 };
  return { rug, furniture, bounds };
}
