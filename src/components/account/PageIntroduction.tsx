import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { spacing } from '@/theme';

import { IconBadge } from './IconBadge';

/** On a shorter window, or with large text, the badge would push a field under the keyboard. */
const MIN_HEIGHT_FOR_BADGE = 740;

interface PageIntroductionProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
}

export function PageIntroduction({ icon, title, children }: PageIntroductionProps) {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.introduction}>
      {height >= MIN_HEIGHT_FOR_BADGE && !isLargeText && <IconBadge icon={icon} />}
      <Text variant="display">{title}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.md, marginBottom: spacing.xs } });
