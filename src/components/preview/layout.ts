import { StyleSheet } from 'react-native';

import { radii } from '@/theme';

/** Beyond this, the camera controls would leave no room for the rug. */
export const MAX_OVERLAY_FONT_SCALE = 1.4;

export const ROTATION_STEP_DEGREES = 15;

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** A picture that continues behind the bottom panel's rounded corners. */
  fullBleed: { ...StyleSheet.absoluteFill, bottom: -radii.sheet },
});
