import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { Linking, StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import type { OrderDetail } from '@/services/api/generatedApi';
import { sizes, spacing } from '@/theme';

export function TrackingCard({ order }: { order: OrderDetail }) {
  const showToast = useToast();
  const { carrier, trackingNumber, trackingUrl } = order;
  if (!carrier || !trackingNumber) return null;

  const copyTrackingNumber = async () => {
    const isCopied = await setStringAsync(trackingNumber);
    showToast({
      message: t(isCopied ? 'orders.tracking.copied' : 'common.errors.unexpectedMessage'),
    });
  };
  const showOpenFailure = () => showToast({ message: t('orders.tracking.openFailed') });

  return (
    <Card style={styles.card}>
      <PressableScale
        aria-label={t('orders.tracking.copyLabel', { carrier, trackingNumber })}
        onPress={copyTrackingNumber}
        style={styles.copyButton}
      >
        <Text variant="overline" color="foregroundMuted" style={styles.carrier}>
          {carrier}
        </Text>
        <Text variant="button" style={styles.trackingNumber}>
          {trackingNumber}
        </Text>
        <Icon icon={Copy} size={16} color="foregroundMuted" />
      </PressableScale>
      {trackingUrl && (
        <Button
          compact
          variant={order.status === 'shipped' ? 'primary' : 'secondary'}
          label={t('orders.tracking.track')}
          aria-label={t('orders.tracking.trackLabel', { carrier })}
          onPress={() => Linking.openURL(trackingUrl).catch(showOpenFailure)}
          style={styles.trackButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  copyButton: {
    flexGrow: 1,
    flexBasis: 160,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  carrier: { width: '100%' },
  trackingNumber: { maxWidth: '85%' },
  trackButton: { paddingHorizontal: spacing.page },
});
