import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Minus from 'lucide-react-native/icons/minus';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Ruler from 'lucide-react-native/icons/ruler';
import Scaling from 'lucide-react-native/icons/scaling';
import Sun from 'lucide-react-native/icons/sun';
import SunDim from 'lucide-react-native/icons/sun-dim';

import type { PhotoScene } from '@/hooks/preview/usePhotoScene';
import type { TranslationKey } from '@/i18n';

import { ROTATION_STEP_DEGREES } from '../layout';

const MOVE_STEP_POINTS = 12;
const SCALE_STEP_FACTOR = 1.08;
const PITCH_STEP_DEGREES = 3;
const BRIGHTNESS_STEP = 0.1;

export const PHOTO_TOOLS = [
  { name: 'move', icon: Move },
  { name: 'rotate', icon: RotateCw },
  { name: 'scale', icon: Scaling },
  { name: 'perspective', icon: Grid3x3 },
  { name: 'light', icon: Sun },
  { name: 'calibrate', icon: Ruler },
] as const;

export type PhotoTool = (typeof PHOTO_TOOLS)[number]['name'];

interface ToolStep {
  icon: LucideIcon;
  labelKey: TranslationKey;
  apply(scene: PhotoScene): void;
}

function createStep(
  icon: LucideIcon,
  labelKey: TranslationKey,
  apply: ToolStep['apply'],
): ToolStep {
  return { icon, labelKey, apply };
}

function scaleManually(scene: PhotoScene, factor: number) {
  scene.scaleRug(factor);
  scene.clearCalibration();
}

/** The button equivalent of each gesture. */
export const TOOL_STEPS: Record<PhotoTool, ToolStep[]> = {
  move: [
    createStep(ArrowLeft, 'preview.photo.moveLeft', (scene) => scene.moveRug(-MOVE_STEP_POINTS, 0)),
    createStep(ArrowUp, 'preview.photo.moveAway', (scene) => scene.moveRug(0, -MOVE_STEP_POINTS)),
    createStep(ArrowDown, 'preview.photo.moveCloser', (scene) =>
      scene.moveRug(0, MOVE_STEP_POINTS),
    ),
    createStep(ArrowRight, 'preview.photo.moveRight', (scene) =>
      scene.moveRug(MOVE_STEP_POINTS, 0),
    ),
  ],
  rotate: [
    createStep(RotateCcw, 'preview.rotateLeft', (scene) => scene.rotateRug(-ROTATION_STEP_DEGREES)),
    createStep(RotateCw, 'preview.rotateRight', (scene) => scene.rotateRug(ROTATION_STEP_DEGREES)),
  ],
  scale: [
    createStep(Minus, 'preview.photo.smaller', (scene) =>
      scaleManually(scene, 1 / SCALE_STEP_FACTOR),
    ),
    createStep(Plus, 'preview.photo.larger', (scene) => scaleManually(scene, SCALE_STEP_FACTOR)),
  ],
  perspective: [
    createStep(ChevronsDown, 'preview.photo.flatter', (scene) =>
      scene.tiltCamera(-PITCH_STEP_DEGREES),
    ),
    createStep(ChevronsUp, 'preview.photo.steeper', (scene) =>
      scene.tiltCamera(PITCH_STEP_DEGREES),
    ),
  ],
  light: [
    createStep(SunDim, 'preview.photo.dimmer', (scene) => scene.changeBrightness(-BRIGHTNESS_STEP)),
    createStep(Sun, 'preview.photo.brighter', (scene) => scene.changeBrightness(BRIGHTNESS_STEP)),
  ],
  calibrate: [],
};
