import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View, type ViewProps } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { createStyles, radii, spacing } from '@/theme';

const MAX_FONT_SCALE = 1.4;

export function PrivacyBadge({ label, style }: { label: string } & Pick<ViewProps, 'style'>) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <Icon icon={ShieldCheck} size={15} color="success" />
      <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.lg,
    backgroundColor: colors.glass,
  },
  label: { flexShrink: 1 },
}));
