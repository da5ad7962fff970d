import type { ColorFamily, RoomType } from '@/services/api/generatedApi';

import type { MatchableRug, MatchableVariant } from '../catalogIndex';
import type { Size } from '../sizes';

export type Traffic = 'low' | 'medium' | 'high';

export interface StudioAnswers {
  roomType: RoomType;
  floorWidthCm: number;
  floorLengthCm: number;
  traffic: Traffic;
  /** A category id. */
  style: string;
  palette: string[];
  /** The family whose shades `palette` holds, or null for a Room Snap palette. */
  colorFamily: ColorFamily | null;
}

export type ScorePart = 'color' | 'size' | 'style' | 'durability';

export interface Match {
  rug: MatchableRug;
  variant: MatchableVariant;
  /** The sum of `points`. */
  score: number;
  points: Record<ScorePart, number>;
  colorDistance: number;
}

export type Room = Pick<StudioAnswers, 'roomType' | 'floorWidthCm' | 'floorLengthCm'>;

export interface StudioResult {
  answers: StudioAnswers;
  matches: Match[];
  /** Set when the catalog has rugs but none of them fits. */
  smallestFloor: Size | null;
}
