import Svg, { G, Path } from 'react-native-svg';

import type { RoomType } from '@/services/api/generatedApi';
import { useTheme } from '@/theme';

/** SVG paths on a 120 × 80 grid whose wall meets the floor at y = 54. */
interface RoomPaths {
  wall: string;
  rug: string;
  /** Filled, so that it hides the floor line and the rug behind it. */
  furniture: string;
  details: string;
  accents: string;
}

const FLOOR_LINE = 'M4 54H116';
const AREA_RUG = 'M30 57H90L106 76H14ZM34 60H86L96 73H24ZM60 62L72 66.5L60 71L48 66.5Z';
const RUNNER = 'M53 50H67L82 78H38ZM60 56L65 61L60 66L55 61ZM60 67L67 72L60 76L53 72Z';
const LONG_RUG = 'M22 62H98L106 74H14ZM36 68l7-3l7 3l-7 3ZM53 68l7-3l7 3l-7 3ZM70 68l7-3l7 3l-7 3Z';
const ROUND_RUG =
  'M22 67a38 9 0 1 0 76 0a38 9 0 1 0-76 0M38 67a22 4.5 0 1 0 44 0a22 4.5 0 1 0-44 0';

const ROOM_PATHS: Record<RoomType, RoomPaths> = {
  living_room: {
    wall: FLOOR_LINE,
    rug: AREA_RUG,
    furniture:
      'M33 46V34q0-4 4-4H83q4 0 4 4V46ZM27 55V43q0-3 3-3h2q3 0 3 3v3H85v-3q0-3 3-3h2q3 0 3 3V55Z',
    details: 'M60 30V55M32 55v4M88 55v4M104 26V57M99 57h10M12 48h9l-1 9h-7Z',
    accents:
      'M49 8H71V23H49ZM53 20l5-7l4 5l2-2l3 4M99 16h10l3 10H96ZM16.5 48V34M16.5 42q-7-2-7-9q7 2 7 9M16.5 38q7-2 7-9q-7 2-7 9',
  },
  bedroom: {
    wall: FLOOR_LINE,
    rug: AREA_RUG,
    furniture:
      'M39 42V24q0-4 4-4H77q4 0 4 4V42ZM39 40H81L88 52V61H32V52ZM16 43H29V56H16ZM91 43h13V56H91Z',
    details: 'M32 52H88M36 45H84M16 49H29M91 49h13M22.5 43V36M97.5 43V36',
    accents: 'M43 32H58V39H43ZM62 32H77V39H62ZM19 28h7l2 8H17ZM94 28h7l2 8H92Z',
  },
  dining_room: {
    wall: FLOOR_LINE,
    rug: AREA_RUG,
    furniture: 'M36 40H84V44H36Z',
    details:
      'M42 44V64M78 44V64M22 32V63M22 50H35V63M22 47H35V50M98 32V63M98 50H85V63M98 47H85V50M60 4V14',
    accents: 'M50 23q1-9 10-9t10 9ZM53 35H67q-1 5-7 5t-7-5Z',
  },
  hallway: {
    wall: 'M14 78L46 47H74L106 78M46 47V12H74V47M46 12L34 3M74 12L86 3',
    rug: RUNNER,
    furniture: 'M53 47V20H67V47Z',
    details: 'M64 34v2M86 58V17L97 11V69',
    accents: 'M22 19L34 23V40L22 45Z',
  },
  entryway: {
    wall: FLOOR_LINE,
    rug: 'M42 58H78L86 73H34ZM60 61L70 65.5L60 70L50 65.5Z',
    furniture: 'M47 54V18a13 11 0 0 1 26 0V54ZM82 40h26v4H82Z',
    details: 'M68 36v3M47 20H73M60 7V20M85 44V57M105 44V57M26 14V57M20 57H32M26 22l-7-6M26 22l7-6',
    accents: 'M87 23a8 10 0 1 0 16 0a8 10 0 1 0-16 0M19 18l-5 20h9Z',
  },
  kitchen: {
    wall: FLOOR_LINE,
    rug: LONG_RUG,
    furniture: 'M14 36H84V57H14ZM86 12h20V57H86Z',
    details:
      'M14 40H84M37 40V57M61 40V57M42 45H56V53H42ZM33 45v4M65 45v4M86 30h20M90 22v4M90 34v6M24 36V30q0-4 4-4t4 4',
    accents: 'M46 6h6v7l8 7H38l8-7ZM43 30H55v6H43ZM66 20H81M69 20V14h4v6M76 20V16h3v4',
  },
  office: {
    wall: FLOOR_LINE,
    rug: AREA_RUG,
    furniture: 'M26 38H82V42H26ZM66 42H80V58H66ZM92 12h18V56H92ZM40 50V38q0-3 3-3h10q3 0 3 3V50Z',
    details: 'M29 42V59M66 50H80M92 27h18M92 42h18M38 52H58M48 52V61M41 64l7-3l7 3M68 32v6',
    accents: 'M58 18H78V32H58ZM96 27V18M100 27V20M103 20l3 7M98 42V34M102 42V33M32 38V27l6-5l4 4',
  },
  nursery: {
    wall: FLOOR_LINE,
    rug: ROUND_RUG,
    furniture: 'M36 33H84V53H36Z',
    details:
      'M36 28V60M84 28V60M44 33V53M52 33V53M60 33V53M68 33V53M76 33V53M60 3V9M48 15V12q12-6 24 0v3M60 9v9M95 49h8v8h-8ZM103 51h6v6h-6',
    accents:
      'M45 18a3 3 0 1 0 6 0a3 3 0 1 0-6 0M60 18l3 4l-3 4l-3-4ZM69 18a3 3 0 1 0 6 0a3 3 0 1 0-6 0M22 14a8 8 0 1 0 6 13a9 9 0 0 1-6-13',
  },
};

/** A line drawing of a room with a rug in it. It fills its parent. */
export function RoomDrawing({ roomType }: { roomType: RoomType }) {
  const { colors } = useTheme();
  const { wall, rug, furniture, details, accents } = ROOM_PATHS[roomType];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 120 80">
      <G
        fill="none"
        stroke={colors.foregroundMuted}
        strokeWidth={1.1}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={wall} opacity={0.5} />
        <Path d={rug} stroke={colors.primary} fill={colors.primarySoft} />
        <Path d={furniture} fill={colors.imageBackground} />
        <Path d={details} />
        <Path d={accents} stroke={colors.link} />
      </G>
    </Svg>
  );
}
