import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/common/SectionHeading';
import { spacing } from '@/theme';

/** A heading at the page padding above a row that runs to the edges of the screen. */
export function CarouselSection({
  children,
  ...headerProps
}: PropsWithChildren<ComponentProps<typeof SectionHeading>>) {
  return (
    <View style={styles.section}>
      <SectionHeading {...headerProps} style={styles.header} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  header: { paddingHorizontal: spacing.page },
});
