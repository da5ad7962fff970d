import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme, type Theme } from '@/theme';

type DrawingProps = Pick<Theme, 'colors'>;

const WARP_PATH = [50, 62, 74, 86, 98, 110, 122, 134, 146].map((x) => `M${x} 28V136`).join('');

function LoomFrame({ colors }: DrawingProps) {
  return (
    <>
      <Path d={WARP_PATH} stroke={colors.foregroundMuted} strokeWidth={1} opacity={0.55} />
      <Rect x={34} y={12} width={128} height={140} rx={6} stroke={colors.foregroundMuted} />
      <Path d="M24 28H172M24 136H172" stroke={colors.foregroundMuted} />
      <Path d="M48 128H148M48 112H148M48 96H148" stroke={colors.primary} strokeWidth={5} />
      <Path d="M48 120H148M48 104H148" stroke={colors.link} strokeWidth={5} />
    </>
  );
}

function Loom({ colors }: DrawingProps) {
  return (
    <>
      <LoomFrame colors={colors} />
      <Path d="M47 88H92C104 88 102 66 116 66" stroke={colors.primary} strokeWidth={2.5} />
      <Path
        d="M114 66Q146 52 184 66Q146 80 114 66Z"
        stroke={colors.foregroundMuted}
        fill={colors.background}
      />
      <Path d="M138 66H158" stroke={colors.primary} strokeWidth={4} />
    </>
  );
}

function BrokenThread({ colors }: DrawingProps) {
  return (
    <>
      <LoomFrame colors={colors} />
      <Path
        d="M47 88H92C106 88 98 68 113 68M129 61C146 56 152 76 182 55"
        stroke={colors.primary}
        strokeWidth={2.5}
      />
    </>
  );
}

function Yarn({ colors }: DrawingProps) {
  return (
    <>
      <Path d="M118 50L150 12M130 66L176 40" stroke={colors.foregroundMuted} />
      <Circle cx={152} cy={10} r={3.5} stroke={colors.foregroundMuted} />
      <Circle cx={179} cy={38} r={3.5} stroke={colors.foregroundMuted} />
      <G stroke={colors.primary} strokeWidth={2.5}>
        <Circle cx={88} cy={88} r={50} fill={colors.background} />
        <Path d="M48 58C80 66 108 94 118 128M58 48C90 58 118 86 128 118M73 41C102 52 124 74 136 102" />
        <Path d="M39 96C46 84 56 74 68 66M44 111C53 95 66 82 81 73M54 124C63 106 77 91 92 82" />
        <Path d="M68 133C75 117 87 103 102 93M86 138C91 126 99 115 110 107" />
        <Path d="M96 138C120 156 138 128 152 136S170 160 188 144" />
      </G>
      <Path d="M40 150H96" stroke={colors.foregroundMuted} opacity={0.55} />
    </>
  );
}

function RolledRug({ colors }: DrawingProps) {
  return (
    <>
      <G stroke={colors.foregroundMuted}>
        <Path d="M54 56L30 136H170L146 56" />
        <Path d="M54 56H146A16 16 0 0 0 146 24H54" />
        <Path d="M54 56A16 16 0 1 1 70 40A12 12 0 0 1 46 42A7 7 0 0 1 60 38" />
        <Path
          d="M34 137l-3 11M48 137l-2 11M63 137l-2 11M78 137l-1 11M93 137v11M107 137v11M122 137l1 11M137 137l2 11M152 137l2 11M166 137l3 11"
          strokeWidth={1.4}
        />
      </G>
      <Path d="M64 58L45 126H155L136 58" stroke={colors.link} />
      <Path d="M100 68L130 92L100 118L70 92Z" stroke={colors.primary} strokeWidth={2.5} />
      <Path d="M100 83L111 92L100 102L89 92Z" fill={colors.primary} />
    </>
  );
}

const DRAWINGS = { loom: Loom, brokenThread: BrokenThread, yarn: Yarn, rolledRug: RolledRug };

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name, width = 200 }: { name: IllustrationName; width?: number }) {
  const { colors } = useTheme();
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.82} viewBox="0 0 200 164">
        <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          <Drawing colors={colors} />
        </G>
      </Svg>
    </View>
  );
}
