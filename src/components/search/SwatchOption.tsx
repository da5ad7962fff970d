import { View } from 'react-native';

import { ColorSwatch } from '@/components/catalog/ColorSwatch';
import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import type { ColorFamily } from '@/services/api/generatedApi';
import { createStyles, radii, spacing } from '@/theme';
import { formatCount } from '@/utils/numbers';

import { getOptionControlProps, type OptionProps } from './OptionRow';

export function SwatchOption({ family, ...option }: OptionProps & { family: ColorFamily }) {
  const styles = useStyles();
  const width = useIsLargeText() ? '50%' : '25%';
  const { label, count, selected } = option;
  return (
    <PressableScale
      role="checkbox"
      {...getOptionControlProps(option)}
      style={[styles.option, { width }]}
    >
      <View style={[styles.ring, selected && styles.selectedRing]}>
        <ColorSwatch family={family} size={40} />
      </View>
      <Text variant={selected ? 'captionStrong' : 'caption'} align="center">
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="caption" color="foregroundMuted">
          {formatCount(count)}
        </Text>
      )}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: { alignItems: 'center', paddingVertical: spacing.xs },
  ring: { padding: 3, borderRadius: radii.pill, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.foreground },
}));
