import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { RequireSignIn } from '@/components/account/RequireSignIn';
import { EmptyView } from '@/components/common/EmptyView';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { ReviewEditor } from '@/components/reviews/ReviewEditor';
import { ReviewEditorSkeleton } from '@/components/reviews/ReviewEditorSkeleton';
import { SubmittedReview } from '@/components/reviews/SubmittedReview';
import { useReviewableLines } from '@/hooks/reviews/useReviews';
import { t } from '@/i18n';
import type { RootStackParamList, RootStackScreenProps } from '@/navigation/types';
import type { OwnReview } from '@/services/api/generatedApi';

export function WriteReviewScreen({ route }: RootStackScreenProps<'WriteReview'>) {
  return (
    <RequireSignIn title={t('reviews.form.title')}>
      <LineReview key={route.params.orderLineId} {...route.params} />
    </RequireSignIn>
  );
}

function LineReview({ orderLineId, rugId }: RootStackParamList['WriteReview']) {
  const linesQuery = useReviewableLines({ rugId });
  const [submittedReview, setSubmittedReview] = useState<OwnReview | null>(null);

  return (
    <QueryBoundary query={linesQuery} skeleton={<ReviewEditorSkeleton />}>
      {({ items }) => {
        const line = items.find((item) => item.orderLineId === orderLineId);
        if (!line) return <UndeliveredLine />;
        const review = submittedReview ?? line.review;
        if (review) return <SubmittedReview line={line} review={review} />;
        return <ReviewEditor line={line} onSubmitted={setSubmittedReview} />;
      }}
    </QueryBoundary>
  );
}

function UndeliveredLine() {
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader title={t('reviews.form.title')} />}>
      <EmptyView
        illustration="rolledRug"
        title={t('reviews.unavailable.title')}
        message={t('reviews.unavailable.message')}
        actionLabel={t('reviews.unavailable.action')}
        onActionPress={() => navigation.navigate('Orders')}
      />
    </Screen>
  );
}
