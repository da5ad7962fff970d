import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { createStyles, radii, spacing } from '@/theme';
import { formatCount } from '@/utils/numbers';
import { formatRugCount } from '@/utils/rugLabels';

export interface OptionProps {
  label: string;
  hint?: string;
  /** The number of rugs that the option gives; at 0 it cannot be selected. */
  count?: number;
  selected: boolean;
  onPress: () => void;
}

export function getOptionControlProps({ label, hint, count, selected, onPress }: OptionProps) {
  const rugCount = count === undefined ? undefined : formatRugCount(count);
  return {
    'aria-label': [label, hint, rugCount].filter(Boolean).join(', '),
    'aria-checked': selected,
    disabled: count === 0 && !selected,
    onPress: () => onPress(),
  };
}

export function OptionRow({
  role = 'checkbox',
  ...option
}: OptionProps & { role?: 'checkbox' | 'radio' }) {
  const styles = useStyles();
  const { label, hint, count, selected } = option;
  return (
    <PressableScale role={role} {...getOptionControlProps(option)} style={styles.row}>
      <View
        style={[styles.mark, role === 'radio' && styles.radio, selected && styles.selectedMark]}
      >
        {selected && <Icon icon={Check} size={16} color="background" />}
      </View>
      <View style={styles.labels}>
        <Text variant={selected ? 'bodyStrong' : 'body'}>{label}</Text>
        {hint && (
          <Text variant="caption" color="foregroundMuted">
            {hint}
          </Text>
        )}
      </View>
      {count !== undefined && <Text color="foregroundMuted">{formatCount(count)}</Text>}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.foregroundMuted,
  },
  radio: { borderRadius: radii.pill },
  selectedMark: { borderColor: colors.foreground, backgroundColor: colors.foreground },
  labels: { flex: 1 },
}));
