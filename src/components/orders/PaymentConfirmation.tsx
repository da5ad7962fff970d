import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { announce } from '@/hooks/common/useAnnouncement';
import { t } from '@/i18n';
import { createStyles, durationsMs, radii, spacing, withAlpha } from '@/theme';

const BADGE_DIAMETER = 76;

export function PaymentConfirmation({ orderNumber }: { orderNumber: string }) {
  const styles = useStyles();
  useEffect(() => announce(t('orders.success.message')), []);

  return (
    <View style={styles.container}>
      <Animated.View entering={ZoomIn.duration(durationsMs.normal)} style={styles.badge}>
        <Icon icon={Check} size={36} color="success" />
      </Animated.View>
      <Text variant="overline" color="foregroundMuted" align="center">
        {t('orders.success.overline', { orderNumber })}
      </Text>
      <Text variant="display" align="center">
        {t('orders.success.title')}
      </Text>
      <Text color="foregroundMuted" align="center" style={styles.message}>
        {t('orders.success.message')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  badge: {
    width: BADGE_DIAMETER,
    height: BADGE_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: withAlpha(colors.success, 0.14),
  },
  message: { maxWidth: 310, marginTop: spacing.xs },
}));
