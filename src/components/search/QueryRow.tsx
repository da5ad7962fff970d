import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { spacing } from '@/theme';

interface QueryRowProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** A second control, kept outside the row's own touch target. */
  action?: ReactNode;
}

export function QueryRow({ icon, label, onPress, action }: QueryRowProps) {
  return (
    <View style={styles.row}>
      <PressableScale onPress={() => onPress()} style={styles.target}>
        <Icon icon={icon} size={18} color="foregroundMuted" />
        <Text numberOfLines={2} style={styles.label}>
          {label}
        </Text>
      </PressableScale>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1, fontSize: 16 },
});
