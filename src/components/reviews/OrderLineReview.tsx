import { LinkButton } from '@/components/common/LinkButton';
import { useReviewableLines } from '@/hooks/reviews/useReviews';
import { t } from '@/i18n';

import { ReviewAction } from './ReviewAction';

interface OrderLineReviewProps {
  orderId: string;
  orderLineId: string;
}

/** For a line of a delivered order. All lines of the order share one request. */
export function OrderLineReview({ orderId, orderLineId }: OrderLineReviewProps) {
  const { currentData, isError, refetch } = useReviewableLines({ orderId });
  const line = currentData?.items.find((item) => item.orderLineId === orderLineId);
  if (line) return <ReviewAction line={line} />;
  return isError ? <LinkButton label={t('reviews.reloadStatus')} onPress={refetch} /> : null;
}
