import { Availability } from '@/components/cart/Availability';
import { Text } from '@/components/common/Text';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { t } from '@/i18n';
import { formatCents } from '@/utils/money';
import { formatFromPrice } from '@/utils/rugLabels';
import type { StoredSavedRug } from '@/utils/savedRugs';
import { formatSize } from '@/utils/sizes';

/** The price, size and availability under a saved rug's name. */
export function SavedRugDetails({ savedRug }: { savedRug: StoredSavedRug }) {
  const unitSystem = useUnitSystem();
  const { rug, variant, isRetired } = savedRug;

  if (isRetired) {
    return (
      <Text variant="caption" color="error">
        {t('cart.line.retired')}
      </Text>
    );
  }
  const price = variant ? formatCents(variant.priceCents) : formatFromPrice(rug);

  return (
    <>
      <Text variant="caption" color="foregroundMuted">
        <Text variant="bodyStrong">{price}</Text>
        {' · '}
        {variant ? formatSize(variant, unitSystem, rug.shape) : t('wishlist.anySize')}
      </Text>
      {variant && (
        <Availability availableQty={variant.stock} leadTimeWeeks={variant.leadTimeWeeks} />
      )}
    </>
  );
}
