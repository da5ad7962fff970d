import { useEffect, useState } from 'react';

import { useExclusiveForm } from '@/hooks/common/useExclusiveForm';
import { useSubmitRequest } from '@/hooks/common/useSubmitRequest';
import { t } from '@/i18n';
import { getFieldErrors, type RequestError } from '@/services/api/errors';
import { useCreateReviewMutation, type OwnReview } from '@/services/api/generatedApi';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import { reviewDraftChanged, reviewSubmitted, selectReviewDraft } from '@/store/reviewDraftsSlice';
import { reviewSchema, trimReviewBody, type ReviewFormValues } from '@/utils/reviewForm';

import { PHOTO_ERROR_FIELD, useReviewPhotos } from './useReviewPhotos';

/** The stars and the text are saved on the device as they change, until the review is sent. */
export function useReviewForm(orderLineId: string, onSubmitted: (review: OwnReview) => void) {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const submitRequest = useSubmitRequest();
  const [createReview] = useCreateReviewMutation();
  const photos = useReviewPhotos();
  const [submitError, setSubmitError] = useState<string | null>(null);
  const [initialValues] = useState(() => {
    const draft = selectReviewDraft(store.getState(), orderLineId);
    return { stars: draft?.stars ?? 0, body: draft?.body ?? '' };
  });

  function showError(error: RequestError) {
    const fieldErrors = getFieldErrors(error);
    // The photo's own refusal is shown instead, until that photo is removed.
    if (fieldErrors[PHOTO_ERROR_FIELD]) return;
    if (fieldErrors.photoKeys) photos.clearKeys();
    setSubmitError(fieldErrors.body ?? fieldErrors.photos ?? t('reviews.form.sendFailed'));
  }

  async function submitReview(values: ReviewFormValues) {
    setSubmitError(null);
    const upload = await photos.uploadPhotos();
    if (upload.error) return showError(upload.error);

    const reviewRequest = {
      orderLineId,
      stars: values.stars,
      body: trimReviewBody(values.body),
      photoKeys: upload.keys,
    };
    const result = await submitRequest(() => createReview({ reviewRequest }));
    if (result.error) return showError(result.error);
    dispatch(reviewSubmitted({ orderLineId }));
    onSubmitted(result.data);
  }

  const formik = useExclusiveForm({
    initialValues,
    validationSchema: reviewSchema,
    onSubmit: submitReview,
  });

  useEffect(() => {
    dispatch(reviewDraftChanged({ orderLineId, ...formik.values }));
  }, [dispatch, orderLineId, formik.values]);

  return { formik, photos, submitError };
}
