import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/account/IconBadge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { LinkButton } from '@/components/common/LinkButton';
import { RatingStars } from '@/components/common/RatingStars';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useGoBack } from '@/hooks/common/useGoBack';
import { t } from '@/i18n';
import type { OwnReview, ReviewableLine, ReviewStatus } from '@/services/api/generatedApi';
import { spacing } from '@/theme';
import { formatDate } from '@/utils/dates';

import { ReviewedRug } from './ReviewedRug';
import { REVIEW_THUMBNAIL_SIZE } from './ReviewItem';
import { ReviewPhotoRow } from './ReviewPhotoRow';

const STATUS_ICONS: Record<ReviewStatus, LucideIcon> = {
  pending: HeartHandshake,
  published: CircleCheck,
  rejected: EyeOff,
};

export function SubmittedReview({ line, review }: { line: ReviewableLine; review: OwnReview }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  useAnnouncement(t(`reviews.status.${review.status}.label`));

  return (
    <Screen
      header={<StackHeader title={t('reviews.form.body')} />}
      bottomBar={<Button label={t('common.done')} onPress={goBack} />}
    >
      <View style={styles.status}>
        <IconBadge icon={STATUS_ICONS[review.status]} />
        <Text variant="title" align="center">
          {t(`reviews.status.${review.status}.title`)}
        </Text>
        <Text color="foregroundMuted" align="center">
          {t(`reviews.status.${review.status}.message`)}
        </Text>
        {review.status === 'rejected' && (
          <LinkButton
            label={t('help.contact.title')}
            onPress={() => navigation.navigate('Contact')}
          />
        )}
      </View>
      <Card style={styles.card}>
        <ReviewedRug line={line} />
        <Divider />
        <RatingStars rating={review.stars} size={18} />
        <Text>{review.body}</Text>
        <ReviewPhotoRow reviews={[review]} thumbnailSize={REVIEW_THUMBNAIL_SIZE} />
        <Text variant="caption" color="foregroundMuted">
          {formatDate(review.createdAt)}
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  card: { gap: spacing.md },
});
