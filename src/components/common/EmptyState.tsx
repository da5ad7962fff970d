import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  message: string;
  actionLabel?: string;
  onActionPress?: () => void;
}

export function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  onActionPress,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <Text variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="foregroundMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {actionLabel && onActionPress && (
        <Button label={actionLabel} onPress={onActionPress} style={styles.action} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  title: { marginTop: spacing.lg, fontSize: 26, lineHeight: 32 },
  message: { maxWidth: 310 },
  action: { minWidth: 200, marginTop: spacing.lg },
});
