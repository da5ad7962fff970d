import Crosshair from 'lucide-react-native/icons/crosshair';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { t } from '@/i18n';
import { spacing } from '@/theme';

import { ROTATION_STEP_DEGREES } from '../layout';

interface PlacedRugControlsProps {
  /** Counter-clockwise. */
  onRotate(deltaDegrees: number): void;
  onPlaceAgain(): void;
}

export function PlacedRugControls({ onRotate, onPlaceAgain }: PlacedRugControlsProps) {
  return (
    <View style={styles.row}>
      <IconButton
        icon={RotateCcw}
        label={t('preview.rotateLeft')}
        variant="glass"
        onPress={() => onRotate(ROTATION_STEP_DEGREES)}
      />
      <IconButton
        icon={Crosshair}
        label={t('preview.ar.placeAgain')}
        variant="glass"
        onPress={onPlaceAgain}
      />
      <IconButton
        icon={RotateCw}
        label={t('preview.rotateRight')}
        variant="glass"
        onPress={() => onRotate(-ROTATION_STEP_DEGREES)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'center', gap: spacing.md },
});
