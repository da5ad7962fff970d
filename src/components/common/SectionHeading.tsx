import { StyleSheet, View, type ViewProps } from 'react-native';

import { sizes, spacing } from '@/theme';

import { LinkButton } from './LinkButton';
import { Text } from './Text';

interface SectionHeadingProps extends Pick<ViewProps, 'style'> {
  title: string;
  actionLabel?: string;
  onActionPress?: () => void;
}

export function SectionHeading({ title, actionLabel, onActionPress, style }: SectionHeadingProps) {
  return (
    <View style={[styles.row, style]}>
      <Text variant="title" style={styles.title}>
        {title}
      </Text>
      {actionLabel && onActionPress && (
        <LinkButton label={actionLabel} onPress={onActionPress} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
  action: { justifyContent: 'flex-end' },
});
