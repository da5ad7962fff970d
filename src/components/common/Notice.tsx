import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { announce } from '@/hooks/common/useAnnouncement';
import { t } from '@/i18n';
import { radii, spacing, useTheme, withAlpha } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

const TONES = {
  info: { icon: Info, color: 'link' },
  success: { icon: CircleCheck, color: 'success' },
  warning: { icon: TriangleAlert, color: 'warning' },
  error: { icon: CircleAlert, color: 'error' },
} as const;

interface NoticeProps extends Pick<ViewProps, 'style'> {
  message: string;
  /** A warning or an error is also announced to screen readers. */
  tone?: keyof typeof TONES;
  title?: string;
  actionLabel?: string;
  onActionPress?: () => void;
  onDismiss?: () => void;
}

export function Notice({
  message,
  tone = 'info',
  title,
  actionLabel,
  onActionPress,
  onDismiss,
  style,
}: NoticeProps) {
  const { colors } = useTheme();
  const { icon, color } = TONES[tone];
  const isUrgent = tone === 'warning' || tone === 'error';
  // A blue tint turns grey on the warm background.
  const backgroundColor = tone === 'info' ? colors.surfaceRaised : withAlpha(colors[color], 0.11);

  useEffect(() => {
    if (isUrgent) announce(message);
  }, [isUrgent, message]);

  return (
    <View role={isUrgent ? 'alert' : undefined} style={[styles.notice, { backgroundColor }, style]}>
      <Icon icon={icon} color={color} />
      <View style={styles.content}>
        {title && <Text variant="bodyStrong">{title}</Text>}
        <Text>{message}</Text>
        {actionLabel && onActionPress && (
          <LinkButton label={actionLabel} onPress={onActionPress} style={styles.action} />
        )}
      </View>
      {onDismiss && (
        <IconButton
          compact
          icon={X}
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
  dismissButton: { margin: -spacing.md, marginLeft: -spacing.sm },
});
