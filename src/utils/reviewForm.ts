import { number, object, string, type InferType } from 'yup';

import { t } from '@/i18n';

import { formatCount } from './numbers';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;
const MIN_BODY_LENGTH = 20;
const MAX_BODY_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 4;

/** The server also trims U+0085, which JavaScript does not count as white space. */
export function trimReviewBody(body: string): string {
  return body.replaceAll('\u0085', '\n').trim();
}

/** Counts code points of the text as sent, as the server does; `length` counts an emoji twice. */
export function countReviewCharacters(body: string): number {
  return Array.from(trimReviewBody(body)).length;
}

function getLengthValues(body: string) {
  return {
    min: MIN_BODY_LENGTH,
    max: formatCount(MAX_BODY_LENGTH),
    length: formatCount(countReviewCharacters(body)),
  };
}

export function formatBodyHint(body: string): string {
  const isTooShort = countReviewCharacters(body) < MIN_BODY_LENGTH;
  const key = isTooShort ? 'reviews.form.bodyMinimumHint' : 'reviews.form.bodyLengthHint';
  return t(key, getLengthValues(body));
}

export const reviewSchema = object({
  stars: number()
    .required()
    .min(1, () => t('reviews.form.ratingRequired')),
  // Formik validates an empty string as undefined.
  body: string()
    .default('')
    .test(
      'min-length',
      ({ value }) => t('reviews.form.bodyTooShort', getLengthValues(value)),
      (body) => countReviewCharacters(body) >= MIN_BODY_LENGTH,
    )
    .test(
      'max-length',
      ({ value }) => t('reviews.form.bodyTooLong', getLengthValues(value)),
      (body) => countReviewCharacters(body) <= MAX_BODY_LENGTH,
    ),
});

/** `stars` is 0 until the customer chooses. */
export type ReviewFormValues = InferType<typeof reviewSchema>;
