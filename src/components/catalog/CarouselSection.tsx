import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/common/SectionHeader';
import { spacing } from '@/theme';

/** A heading at the page padding above a row that runs to the edges of the screen. */
export function CarouselSection({
  children,
  ...headerProps
}: PropsWithChildren<ComponentProps<typeof SectionHeader>>) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} style={styles.header} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  header: { paddingHorizontal: spacing.page },
});
