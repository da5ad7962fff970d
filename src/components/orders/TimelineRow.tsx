import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import Scissors from 'lucide-react-native/icons/scissors';
import Spool from 'lucide-react-native/icons/spool';
import Truck from 'lucide-react-native/icons/truck';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useIsCompactLayout } from '@/hooks/common/useIsCompactLayout';
import { t } from '@/i18n';
import type { OrderStatus } from '@/services/api/generatedApi';
import { createStyles, durationsMs, radii, spacing, typography } from '@/theme';
import { formatDateTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import type { OrderProgressStep } from '@/utils/orders';

export const MARKER_DIAMETER = 34;

const STATUS_ICONS: Record<OrderStatus, LucideIcon> = {
  pending_payment: Clock,
  paid: Check,
  weaving: Spool,
  finishing: Scissors,
  shipped: Truck,
  delivered: House,
  cancelled: X,
  refunded: Undo,
};
const ICON_COLORS = { past: 'primary', current: 'onPrimary', upcoming: 'foregroundMuted' } as const;

function describeStep({ status, event }: OrderProgressStep): { title: string; icon: LucideIcon } {
  if (event?.kind === 'estimate_revision') {
    return { title: t('orders.timeline.estimateRevision'), icon: CalendarClock };
  }
  if (event?.kind === 'partial_refund') {
    const amount = formatCents(event.refundCents ?? 0);
    return { title: t('orders.timeline.partialRefund', { amount }), icon: Undo };
  }
  return { title: t(`orders.status.${status}`), icon: STATUS_ICONS[status] };
}

interface TimelineRowProps {
  step: OrderProgressStep;
  nextStep?: OrderProgressStep;
}

export function TimelineRow({ step, nextStep }: TimelineRowProps) {
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const titleHeight = typography.bodyStrong.lineHeight * useWindowDimensions().fontScale;
  // Centers the title's first line on the marker.
  const paddingTop = Math.max(0, (MARKER_DIAMETER - titleHeight) / 2);
  const { state, event } = step;
  const { title, icon } = describeStep(step);

  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.marker, styles[state]]}>
          <Icon icon={icon} size={17} color={ICON_COLORS[state]} />
        </View>
        {nextStep && <View style={[styles.connector, nextStep.event && styles.current]} />}
      </View>
      <View style={[styles.content, { paddingTop }, nextStep && styles.spacedContent]}>
        <View accessible style={!isCompactLayout && styles.titleRow}>
          <Text
            variant="bodyStrong"
            color={event ? 'foreground' : 'foregroundMuted'}
            aria-label={event ? undefined : t('orders.timeline.upcoming', { stage: title })}
          >
            {title}
          </Text>
          {event && (
            <Text variant="caption" color="foregroundMuted">
              {formatDateTime(event.occurredAt)}
            </Text>
          )}
        </View>
        {event?.note ? (
          <Text variant="caption" color="foregroundMuted">
            {event.note}
          </Text>
        ) : null}
        {event?.photoUrl && (
          <Image
            accessible
            accessibilityLabel={t('orders.timeline.photo', { stage: title })}
            source={event.photoUrl}
            transition={durationsMs.fast}
            style={styles.photo}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 14 },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_DIAMETER,
    height: MARKER_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  past: { backgroundColor: colors.surfaceRaised },
  current: { backgroundColor: colors.primary },
  upcoming: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.foregroundMuted },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { flex: 1 },
  spacedContent: { minHeight: MARKER_DIAMETER + 22, paddingBottom: spacing.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  photo: {
    aspectRatio: 16 / 9,
    marginTop: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.imageBackground,
  },
}));
