import { Notice } from '@/components/common/Notice';
import { useCartNotices } from '@/hooks/cart/useCartNotices';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { t } from '@/i18n';
import { MAX_CART_LINES, type LineChange, type StoredCartLine } from '@/utils/cartLines';
import { formatCents } from '@/utils/money';
import { formatSize, type UnitSystem } from '@/utils/sizes';
import { preventLineBreaks } from '@/utils/text';

function describeChange({ kind, line }: LineChange, unitSystem: UnitSystem): string {
  const name = `${line.rug.name} (${preventLineBreaks(formatSize(line, unitSystem, line.rug.shape))})`;
  if (kind === 'price') {
    return t('cart.notices.price', {
      name,
      price: formatCents(line.unitPriceCents),
      previousPrice: formatCents(line.acknowledgedTerms.unitPriceCents),
    });
  }
  if (line.availableQty >= line.qty) return t('cart.notices.nowInStock', { name });
  if (line.availableQty === 0) return t('cart.notices.nowMadeToOrder', { name });
  return t('cart.notices.nowPartlyInStock', { name, stockQty: line.availableQty });
}

export function CartNotices({ lines }: { lines: StoredCartLine[] }) {
  const unitSystem = useUnitSystem();
  const { changes, retiredCount, omittedCount, dismissChanges, dismissOmission } =
    useCartNotices(lines);

  return (
    <>
      {changes.length > 0 && (
        <Notice
          tone="warning"
          title={t('cart.notices.changedTitle')}
          message={changes.map((change) => describeChange(change, unitSystem)).join('\n')}
          onDismiss={dismissChanges}
        />
      )}
      {retiredCount > 0 && (
        <Notice tone="warning" message={t('cart.notices.retired', { count: retiredCount })} />
      )}
      {omittedCount > 0 && (
        <Notice
          tone="warning"
          message={t('cart.notices.omitted', { count: omittedCount, limit: MAX_CART_LINES })}
          onDismiss={dismissOmission}
        />
      )}
    </>
  );
}
