import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { LineSkeleton } from './LineSkeleton';

/** A heading above three lines of text. */
export function ParagraphSkeleton() {
  return (
    <View style={styles.paragraph}>
      <LineSkeleton variant="title" width="45%" />
      <View>
        <LineSkeleton />
        <LineSkeleton />
        <LineSkeleton width="60%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ paragraph: { gap: spacing.sm, marginTop: spacing.sm } });
