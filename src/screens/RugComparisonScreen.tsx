import { CartButton } from '@/components/cart/CartButton';
import { EmptyView } from '@/components/common/EmptyView';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { Comparison } from '@/components/wishlist/Comparison';
import { ComparisonSkeleton } from '@/components/wishlist/ComparisonSkeleton';
import { useOpenTab } from '@/hooks/common/useOpenTab';
import { useComparedRugs } from '@/hooks/wishlist/useComparedRugs';
import { t } from '@/i18n';
import type { RootStackScreenProps } from '@/navigation/types';
import { MIN_COMPARED_RUGS } from '@/utils/comparison';

export function RugComparisonScreen({ route }: RootStackScreenProps<'RugComparison'>) {
  const query = useComparedRugs(route.params?.rugIds);
  const openTab = useOpenTab();
  const header = <StackHeader title={t('wishlist.compare.title')} right={<CartButton />} />;
  const skeleton = (
    <Screen header={header}>
      <ComparisonSkeleton />
    </Screen>
  );

  return (
    <QueryBoundary query={query} skeleton={skeleton}>
      {(rugs) =>
        rugs.length >= MIN_COMPARED_RUGS ? (
          <Screen header={header} padded={false}>
            <Comparison rugs={rugs} />
          </Screen>
        ) : (
          <Screen header={header}>
            <EmptyView
              illustration="rolledRug"
              title={t('wishlist.compare.tooFewTitle')}
              message={t('wishlist.compare.tooFewMessage')}
              actionLabel={t('wishlist.compare.tooFewAction')}
              onActionPress={() => openTab('Wishlist')}
            />
          </Screen>
        )
      }
    </QueryBoundary>
  );
}
