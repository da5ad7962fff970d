import { LinkButton } from '@/components/common/LinkButton';
import { Text } from '@/components/common/Text';
import { useCartLineActions } from '@/hooks/cart/useCartLineActions';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { t } from '@/i18n';
import type { StoredCartLine } from '@/utils/cartLines';
import { formatCents } from '@/utils/money';
import { formatSize } from '@/utils/sizes';

import { Availability } from './Availability';
import { QuantityStepper } from './QuantityStepper';
import { RugRow } from './RugRow';

export function CartLineRow({ line }: { line: StoredCartLine }) {
  const { setQty, removeLine, saveForLater } = useCartLineActions(line);
  const { rug, qty, unitPriceCents } = line;
  const { name } = rug;
  const size = formatSize(line, useUnitSystem(), rug.shape);

  if (line.isRetired) {
    const removeButton = (
      <LinkButton
        compact
        label={t('common.remove')}
        aria-label={t('cart.line.remove', { name })}
        onPress={removeLine}
      />
    );
    return (
      <RugRow isDimmed rug={rug} actions={removeButton}>
        <Text variant="caption" color="foregroundMuted">
          {size}
        </Text>
        <Text variant="caption" color="error">
          {t('cart.line.retired')}
        </Text>
      </RugRow>
    );
  }

  return (
    <RugRow
      rug={rug}
      variantId={line.variantId}
      price={formatCents(unitPriceCents * qty)}
      actions={
        <>
          <QuantityStepper name={name} qty={qty} onChange={setQty} onRemove={removeLine} />
          <LinkButton
            compact
            label={t('cart.line.saveForLater')}
            aria-label={t('cart.line.saveForLaterLabel', { name })}
            onPress={saveForLater}
          />
        </>
      }
    >
      <Text variant="caption" color="foregroundMuted">
        {qty > 1
          ? t('cart.line.sizeAndUnitPrice', { size, price: formatCents(unitPriceCents) })
          : size}
      </Text>
      <Availability qty={qty} availableQty={line.availableQty} leadTimeWeeks={line.leadTimeWeeks} />
    </RugRow>
  );
}
