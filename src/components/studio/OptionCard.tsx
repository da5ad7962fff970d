import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { createStyles, radii, spacing } from '@/theme';

export const TILE_PICTURE_ASPECT_RATIO = 1.55;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Fills the picture's frame. */
  picture: ReactNode;
}

/** A `row` has its picture beside the text; a `tile` or a shorter `swatch` has it above. */
export type OptionLayout = 'row' | 'tile' | 'swatch';

interface OptionCardProps {
  option: Option<string>;
  layout: OptionLayout;
  isSelected: boolean;
  onPress(): void;
}

export function OptionCard({ option, layout, isSelected, onPress }: OptionCardProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const { label, description, picture } = option;

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={description ? `${label}. ${description}` : label}
      onPress={onPress}
      style={[styles.card, layout === 'row' && styles.rowCard, isSelected && styles.selectedCard]}
    >
      <View aria-hidden style={[styles.picture, styles[layout]]}>
        {picture}
      </View>
      <View style={styles.text}>
        <Text
          variant={layout === 'swatch' ? 'bodyStrong' : 'heading'}
          style={isNarrow && layout === 'tile' && styles.narrowLabel}
        >
          {label}
        </Text>
        {description && (
          <Text variant="caption" color="foregroundMuted">
            {description}
          </Text>
        )}
      </View>
      {isSelected && (
        <View style={styles.checkMark}>
          <Icon icon={Check} size={15} color="onPrimary" />
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    padding: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rowCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  selectedCard: { borderColor: colors.primary },
  picture: { overflow: 'hidden', borderRadius: 11, backgroundColor: colors.imageBackground },
  row: { width: '40%', aspectRatio: 1.4 },
  tile: { aspectRatio: TILE_PICTURE_ASPECT_RATIO },
  swatch: { height: 52 },
  text: { flexShrink: 1, gap: spacing.xxs, paddingHorizontal: spacing.sm, paddingVertical: 6 },
  // Keeps the longest style name on one line.
  narrowLabel: { fontSize: 15 },
  checkMark: {
    position: 'absolute',
    top: 10,
    left: 10,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
