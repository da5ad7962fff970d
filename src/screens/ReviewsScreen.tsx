import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { ReviewList } from '@/components/reviews/ReviewList';
import { t } from '@/i18n';
import type { RootStackScreenProps } from '@/navigation/types';

export function ReviewsScreen({ route }: RootStackScreenProps<'Reviews'>) {
  const { rugId } = route.params;
  return (
    <Screen scrollable={false} header={<StackHeader title={t('reviews.title')} />}>
      <ReviewList key={rugId} rugId={rugId} />
    </Screen>
  );
}
