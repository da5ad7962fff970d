import { EmptyView } from '@/components/common/EmptyView';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { ReviewList } from '@/components/reviews/ReviewList';
import { ReviewListSkeleton } from '@/components/reviews/ReviewListSkeleton';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useReviewList } from '@/hooks/reviews/useReviewList';
import { t } from '@/i18n';
import type { RootStackScreenProps } from '@/navigation/types';

export function ReviewsScreen({ route }: RootStackScreenProps<'Reviews'>) {
  const { rugId } = route.params;
  return <RugReviews key={rugId} rugId={rugId} />;
}

function RugReviews({ rugId }: { rugId: string }) {
  const list = useReviewList(rugId);
  return (
    <QueryBoundary query={list.summaryQuery} skeleton={<ReviewListSkeleton rugId={rugId} />}>
      {(summary) => {
        if (summary.ratingCount === 0) return <NoReviews />;
        return (
          <Screen scrollable={false} header={<StackHeader title={t('reviews.title')} />}>
            <ReviewList rugId={rugId} summary={summary} list={list} />
          </Screen>
        );
      }}
    </QueryBoundary>
  );
}

function NoReviews() {
  const goBack = useGoBack();
  return (
    <Screen header={<StackHeader title={t('reviews.title')} />}>
      <EmptyView
        illustration="yarn"
        title={t('reviews.empty.title')}
        message={t('reviews.empty.message')}
        actionLabel={t('reviews.empty.action')}
        onActionPress={goBack}
      />
    </Screen>
  );
}
