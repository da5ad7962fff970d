import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  onPress?: () => void;
  destructive?: boolean;
  /** Replaces the chevron. */
  right?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  onPress,
  destructive,
  right,
}: ListRowProps) {
  const chevron = onPress && <Icon icon={ChevronRight} size={18} color="foregroundMuted" />;
  const content = (
    <>
      {icon && <Icon icon={icon} color={destructive ? 'error' : 'foregroundMuted'} />}
      <View style={styles.labels}>
        <Text variant="bodyStrong" color={destructive ? 'error' : 'foreground'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="foregroundMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="foregroundMuted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {right ?? chevron}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale onPress={() => onPress()} style={styles.row}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1 },
  value: { maxWidth: '50%' },
});
