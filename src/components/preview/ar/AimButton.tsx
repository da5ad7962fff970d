import Crosshair from 'lucide-react-native/icons/crosshair';

import { Button } from '@/components/common/Button';
import { createStyles, radii } from '@/theme';

import { MAX_OVERLAY_FONT_SCALE } from '../layout';

/** The button equivalent of tapping the floor at the view's center. */
export function AimButton({ label, onPress }: { label: string; onPress(): void }) {
  const styles = useStyles();

  return (
    <Button
      label={label}
      icon={Crosshair}
      variant="secondary"
      compact
      maxFontScale={MAX_OVERLAY_FONT_SCALE}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignSelf: 'center', borderRadius: radii.pill, backgroundColor: colors.glass },
}));
