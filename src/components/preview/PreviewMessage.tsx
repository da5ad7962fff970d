import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { createStyles, radii, sizes, spacing } from '@/theme';

import { layoutStyles } from './layout';
import { PreviewOverlay } from './PreviewOverlay';

const ICON_FRAME_SIZE = 72;

interface PreviewMessageProps extends PropsWithChildren {
  icon?: LucideIcon;
  title: string;
  message?: string;
}

/** Takes the room's place while there is none to show; `children` are the next steps. */
export function PreviewMessage({ icon, title, message, children }: PreviewMessageProps) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  // On a small phone or with large text, the actions need the icon's height.
  const isIconVisible = !isNarrow && !isLargeText;

  return (
    <View style={layoutStyles.fill}>
      <ScrollView style={{ marginTop: insets.top }} contentContainerStyle={styles.content}>
        {icon && isIconVisible && (
          <View style={styles.iconFrame}>
            <Icon icon={icon} size={30} color="primary" />
          </View>
        )}
        <Text variant="title" align="center">
          {title}
        </Text>
        {message && (
          <Text color="foregroundMuted" align="center">
            {message}
          </Text>
        )}
        <View style={styles.actions}>{children}</View>
      </ScrollView>
      <PreviewOverlay />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: sizes.header,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.page,
  },
  iconFrame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: ICON_FRAME_SIZE,
    height: ICON_FRAME_SIZE,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
}));
