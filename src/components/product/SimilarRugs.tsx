import { StyleSheet } from 'react-native';

import { CarouselSection } from '@/components/catalog/CarouselSection';
import { RugCarousel } from '@/components/catalog/RugCarousel';
import { RugCarouselSkeleton } from '@/components/catalog/RugCarouselSkeleton';
import { Notice } from '@/components/common/Notice';
import { useSimilarRugs } from '@/hooks/catalog/useSimilarRugs';
import { t } from '@/i18n';
import { spacing } from '@/theme';

export function SimilarRugs({ rugId }: { rugId: string }) {
  const { currentData, isError, refetch } = useSimilarRugs(rugId);
  if (currentData?.items.length === 0) return null;

  return (
    <CarouselSection title={t('product.similarTitle')}>
      {currentData && <RugCarousel rugs={currentData.items} />}
      {!currentData && !isError && <RugCarouselSkeleton />}
      {!currentData && isError && (
        <Notice
          tone="warning"
          message={t('product.similarFailed')}
          actionLabel={t('common.retry')}
          onActionPress={refetch}
          style={styles.notice}
        />
      )}
    </CarouselSection>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: spacing.page } });
