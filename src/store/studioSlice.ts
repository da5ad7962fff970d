import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { array, number, object, string } from 'yup';

import type { ColorFamily } from '@/services/api/generatedApi';
import { FAMILY_SHADES } from '@/utils/color/colorFamilies';
import type { StudioAnswers } from '@/utils/fitScore/types';
import { ROOM_TYPES, TRAFFIC_LEVELS } from '@/utils/studioQuestions';

export type ColorChoice = ColorFamily | 'snap';

/** The answers given so far. */
export interface StudioDraft extends Partial<Omit<StudioAnswers, 'palette' | 'colorFamily'>> {
  color?: ColorChoice;
  /** The colors last carried over from Room Snap. */
  snapPalette?: string[];
}

/** Five swatches and an accent. */
const MAX_PALETTE_LENGTH = 6;

const paletteSchema = array(
  string()
    .matches(/^#[0-9a-f]{6}$/i)
    .required(),
)
  .min(1)
  .max(MAX_PALETTE_LENGTH);

export const studioSchema = object({
  draft: object({
    roomType: string().oneOf(ROOM_TYPES),
    floorWidthCm: number().positive(),
    floorLengthCm: number().positive(),
    traffic: string().oneOf(TRAFFIC_LEVELS),
    style: string(),
    color: string().oneOf([...Object.keys(FAMILY_SHADES), 'snap']),
    snapPalette: paletteSchema,
  }).required(),
});

function completeAnswers(draft: StudioDraft): StudioAnswers | null {
  const { roomType, floorWidthCm, floorLengthCm, traffic, style, color, snapPalette } = draft;
  if (!roomType || !floorWidthCm || !floorLengthCm || !traffic || !style || !color) return null;
  const colorFamily = color === 'snap' ? null : color;
  const palette = colorFamily ? FAMILY_SHADES[colorFamily] : snapPalette;
  if (!palette) return null;
  return { roomType, floorWidthCm, floorLengthCm, traffic, style, palette, colorFamily };
}

const initialState: { draft: StudioDraft } = { draft: {} };

export const studioSlice = createSlice({
  name: 'studio',
  initialState,
  reducers: {
    studioAnswered(state, action: PayloadAction<StudioDraft>) {
      Object.assign(state.draft, action.payload);
    },
    /** The palette is a route parameter, which a link can set to anything. */
    snapPaletteReceived(state, { payload: palette }: PayloadAction<string[]>) {
      if (!paletteSchema.isValidSync(palette, { strict: true })) return;
      state.draft.snapPalette = palette;
      state.draft.color = 'snap';
    },
    studioDraftReplaced(state, action: PayloadAction<StudioDraft>) {
      state.draft = action.payload;
    },
  },
  selectors: {
    selectStudioDraft: (state) => state.draft,
    /** Null until every question is answered. */
    selectStudioAnswers: createSelector(
      (state: typeof initialState) => state.draft,
      completeAnswers,
    ),
  },
});

export const { studioAnswered, snapPaletteReceived, studioDraftReplaced } = studioSlice.actions;
export const { selectStudioDraft, selectStudioAnswers } = studioSlice.selectors;
