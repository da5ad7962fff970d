import { View } from 'react-native';

import { PressableScale } from '@/components/common/PressableScale';
import { t } from '@/i18n';
import { createStyles, radii } from '@/theme';

const DIAMETER = 62;
const RING_WIDTH = 3;

/** Disabled while `onPress` is null. */
export function ShutterButton({ onPress }: { onPress: (() => void) | null }) {
  const styles = useStyles();

  return (
    <PressableScale
      aria-label={t('preview.capture.label')}
      disabled={!onPress}
      style={styles.ring}
      onPress={onPress}
    >
      <View style={styles.disc} />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: radii.pill,
    borderColor: colors.foreground,
  },
  disc: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.foreground },
}));
