import { View } from 'react-native';

import { PressableScale } from '@/components/common/PressableScale';
import { t } from '@/i18n';
import { createStyles, radii } from '@/theme';

export const SHUTTER_DIAMETER = 62;
const RING_WIDTH = 3;

interface ShutterButtonProps {
  label?: string;
  /** Null disables the button. */
  onPress: (() => void) | null;
}

export function ShutterButton({ label = t('preview.capture.label'), onPress }: ShutterButtonProps) {
  const styles = useStyles();

  return (
    <PressableScale aria-label={label} disabled={!onPress} style={styles.ring} onPress={onPress}>
      <View style={styles.disc} />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: {
    width: SHUTTER_DIAMETER,
    height: SHUTTER_DIAMETER,
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: radii.pill,
    borderColor: colors.foreground,
  },
  disc: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.foreground },
}));
