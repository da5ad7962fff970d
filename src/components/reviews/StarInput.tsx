import { useField } from 'formik';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/common/FieldError';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { t } from '@/i18n';
import { sizes, spacing } from '@/theme';
import { STAR_VALUES } from '@/utils/reviewForm';

const STAR_SIZE = 32;

/** Edits the `stars` field of the enclosing Formik form. */
export function StarInput({ disabled }: { disabled: boolean }) {
  const [{ value }, { error, touched }, { setValue }] = useField<number>('stars');
  const selectedStars = STAR_VALUES.find((stars) => stars === value);
  const visibleError = touched ? error : undefined;
  useAnnouncement(visibleError);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text aria-hidden variant="caption" color="foregroundMuted">
          {t('reviews.form.rating')}
        </Text>
        {selectedStars && (
          <Text variant="captionStrong">{t(`reviews.form.ratingWords.stars${selectedStars}`)}</Text>
        )}
      </View>
      <View role="radiogroup" aria-label={t('reviews.form.rating')} style={styles.stars}>
        {STAR_VALUES.map((stars) => (
          <PressableScale
            key={stars}
            role="radio"
            aria-checked={stars === value}
            aria-label={t('reviews.stars', { count: stars })}
            disabled={disabled}
            onPress={() => setValue(stars)}
            style={styles.star}
          >
            <Icon icon={Star} size={STAR_SIZE} color="warning" fill={stars <= value} />
          </PressableScale>
        ))}
      </View>
      {visibleError && <FieldError message={visibleError} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  stars: { flexDirection: 'row', marginLeft: (STAR_SIZE - sizes.touchTarget) / 2 },
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
