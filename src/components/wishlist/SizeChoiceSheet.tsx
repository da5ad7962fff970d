import { View } from 'react-native';

import { Availability } from '@/components/cart/Availability';
import { Notice } from '@/components/common/Notice';
import { PressableScale } from '@/components/common/PressableScale';
import { Sheet } from '@/components/common/Sheet';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { Text } from '@/components/common/Text';
import { useRug } from '@/hooks/catalog/useRug';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { t } from '@/i18n';
import { getErrorMessage } from '@/services/api/errors';
import type { Variant } from '@/services/api/generatedApi';
import { createStyles, radii, sizes, spacing } from '@/theme';
import { formatCents } from '@/utils/money';
import type { RugSummary } from '@/utils/rugSummary';
import { formatSize } from '@/utils/sizes';

const SKELETON_ROW_COUNT = 4;

interface SizeChoicesProps {
  rug: RugSummary;
  onSelect: (variant: Variant) => void;
}

function SizeChoices({ rug, onSelect }: SizeChoicesProps) {
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  const { currentData, error, refetch } = useRug(rug.id);

  if (!currentData && error) {
    const message = getErrorMessage(error);
    return (
      <Notice
        tone="error"
        message={message}
        actionLabel={t('common.retry')}
        onActionPress={refetch}
      />
    );
  }
  if (!currentData) {
    return (
      <SkeletonGroup style={styles.list}>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <Skeleton key={index} height={sizes.button} />
        ))}
      </SkeletonGroup>
    );
  }
  if (!currentData.active) return <Notice tone="warning" message={t('cart.line.retired')} />;

  return (
    <View style={styles.list}>
      {currentData.variants.map((variant) => (
        <PressableScale key={variant.id} onPress={() => onSelect(variant)} style={styles.row}>
          <View style={styles.size}>
            <Text variant="bodyStrong">{formatSize(variant, unitSystem, rug.shape)}</Text>
            <Availability availableQty={variant.stock} leadTimeWeeks={variant.leadTimeWeeks} />
          </View>
          <Text variant="bodyStrong">{formatCents(variant.priceCents)}</Text>
        </PressableScale>
      ))}
    </View>
  );
}

export function SizeChoiceSheet({ onClose, ...props }: SizeChoicesProps & { onClose: () => void }) {
  return (
    <Sheet visible title={t('wishlist.chooseSize')} onClose={onClose}>
      <Text color="foregroundMuted">{props.rug.name}</Text>
      <SizeChoices {...props} />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  size: { flex: 1 },
}));
