import { RugCard } from '@/components/catalog/RugCard';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import type { RugListItem } from '@/services/api/generatedApi';
import { formatCents } from '@/utils/money';
import { formatMaterials } from '@/utils/rugLabels';
import { formatSize } from '@/utils/sizes';

/** Shows the size that matched the filters, if one did, and opens Product on it. */
export function ResultCard({ rug }: { rug: RugListItem }) {
  const unitSystem = useUnitSystem();
  if (!rug.matchedVariant) return <RugCard rug={rug} />;
  const size = formatSize(rug.matchedVariant, unitSystem, rug.shape);
  return (
    <RugCard
      rug={rug}
      subtitle={`${size} · ${formatMaterials(rug.materials)}`}
      priceLabel={formatCents(rug.fromPriceCents)}
      variantId={rug.matchedVariant.id}
    />
  );
}
