import type { RoomType } from '@/services/api/generatedApi';

import type { Traffic } from './fitScore/types';

/** In the order in which they are asked. */
export const STUDIO_QUESTIONS = ['room', 'floor', 'traffic', 'style', 'color'] as const;
export type StudioQuestion = (typeof STUDIO_QUESTIONS)[number];

export const ROOM_TYPES: RoomType[] = [
  'living_room',
  'bedroom',
  'dining_room',
  'hallway',
  'entryway',
  'kitchen',
  'office',
  'nursery',
];
export const TRAFFIC_LEVELS: Traffic[] = ['low', 'medium', 'high'];

/** An unknown name, which only a link can carry, gives the first question. */
export function parseStudioQuestion(name: string): StudioQuestion {
  return STUDIO_QUESTIONS.find((question) => question === name) ?? STUDIO_QUESTIONS[0];
}
