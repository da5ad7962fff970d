import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { spacing } from '@/theme';

/** A policy as staff wrote it. Nothing is shown until they have. */
export function PolicyText({ title, text }: { title: string; text: string }) {
  if (!text) return null;
  return (
    <View style={styles.policy}>
      <Text variant="title">{title}</Text>
      <Text selectable color="foregroundMuted">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ policy: { gap: spacing.sm, marginTop: spacing.sm } });
