import EyeOff from 'lucide-react-native/icons/eye-off';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import type { RoomPalette } from '@/hooks/snap/useRoomPalette';
import { t } from '@/i18n';
import { createStyles, radii, sizes, spacing } from '@/theme';
import { formatColorName } from '@/utils/color/colorNames';

const SWATCH_BAR_HEIGHT = 52;

/** Each swatch is at least a touch target wide, and grows with its share of the photo. */
export function SwatchBar({ palette }: { palette: RoomPalette }) {
  const styles = useStyles();
  const { swatches, excludedColors, accentColor, toggleSwatch, removeAccent } = palette;

  return (
    <View style={styles.bar}>
      {swatches.map(({ hex, share }) => {
        const isIncluded = !excludedColors.includes(hex);
        const sharePct = Math.round(share * 100);
        return (
          <PressableScale
            key={hex}
            role="checkbox"
            aria-checked={isIncluded}
            aria-label={t('snap.photo.swatch', { color: formatColorName(hex), sharePct })}
            onPress={() => toggleSwatch(hex)}
            style={[
              styles.swatch,
              { flexGrow: Math.max(sharePct, 1) },
              isIncluded ? { backgroundColor: hex } : [styles.excluded, { borderColor: hex }],
            ]}
          >
            {!isIncluded && <Icon icon={EyeOff} size={18} color="foregroundMuted" />}
          </PressableScale>
        );
      })}
      {accentColor && (
        <PressableScale
          aria-label={t('snap.photo.accentSwatch', { color: formatColorName(accentColor) })}
          onPress={removeAccent}
          style={[styles.swatch, styles.accent, { backgroundColor: accentColor }]}
        >
          <View style={styles.removeIcon}>
            <Icon icon={X} size={16} />
          </View>
        </PressableScale>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    height: SWATCH_BAR_HEIGHT,
    flexDirection: 'row',
    marginTop: spacing.xxs,
    backgroundColor: colors.surface,
  },
  swatch: { flexBasis: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  excluded: { borderBottomWidth: 6 },
  accent: { flexBasis: SWATCH_BAR_HEIGHT, marginLeft: spacing.xxs },
  removeIcon: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.glass },
}));
