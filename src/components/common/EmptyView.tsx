import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { spacing } from '@/theme';

import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

/** Leaves room for the action on the first screen of a small phone. */
const NARROW_ILLUSTRATION_WIDTH = 132;

interface EmptyViewProps extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  message: string;
  actionLabel?: string;
  onActionPress?: () => void;
}

export function EmptyView({
  illustration,
  title,
  message,
  actionLabel,
  onActionPress,
  children,
}: EmptyViewProps) {
  const illustrationWidth = useIsNarrowWindow() ? NARROW_ILLUSTRATION_WIDTH : undefined;
  return (
    <View style={styles.container}>
      <Illustration name={illustration} width={illustrationWidth} />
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
