import { useState } from 'react';

import { useRetainedInput } from '@/hooks/account/useRetainedInput';
import { useServices } from '@/hooks/common/useServices';
import { useSubmitRequest } from '@/hooks/common/useSubmitRequest';
import { getFieldErrors, type RequestError } from '@/services/api/errors';
import { useUploadReviewPhotoFormMutation } from '@/services/api/reviewsApi';
import type { Photo } from '@/services/photos';
import { MAX_PHOTO_COUNT } from '@/utils/reviewForm';

/** How the API names the only file of an upload when it refuses it. */
export const PHOTO_ERROR_FIELD = 'photos.0';

export interface ReviewAttachment {
  photo: Photo;
  /** Set once the server has the photo, so that another attempt does not send it again. */
  key?: string;
  /** From 0 to 1, while the photo is being sent. */
  progress?: number;
  refusalReason?: string;
}

type UploadResult = { keys: string[]; error?: never } | { keys?: never; error: RequestError };

/** The photos attached to a review, and their upload. */
export function useReviewPhotos() {
  const { uploads } = useServices();
  const submitRequest = useSubmitRequest();
  const [uploadForm] = useUploadReviewPhotoFormMutation();
  const [attachments, setAttachments] = useState<ReviewAttachment[]>([]);

  function addPhotos(photos: Photo[]) {
    setAttachments((current) =>
      [...current, ...photos.map((photo) => ({ photo }))].slice(0, MAX_PHOTO_COUNT),
    );
  }

  useRetainedInput(
    attachments.length > 0 ? attachments.map(({ photo }) => photo) : null,
    addPhotos,
  );

  function updateAttachment(photo: Photo, changes: Omit<ReviewAttachment, 'photo'>) {
    setAttachments((current) =>
      current.map((attachment) =>
        attachment.photo === photo ? { photo, ...changes } : attachment,
      ),
    );
  }

  async function uploadPhoto(photo: Photo) {
    const body = new FormData();
    await uploads.appendPhoto(body, 'photos', photo);
    const result = await submitRequest(() => {
      updateAttachment(photo, { progress: 0 });
      return uploadForm({
        body,
        onUploadProgress: (progress) => updateAttachment(photo, { progress }),
      });
    });
    updateAttachment(photo, {
      key: result.data?.photoKeys[0],
      refusalReason: getFieldErrors(result.error)[PHOTO_ERROR_FIELD],
    });
    return result;
  }

  /** Sends one photo at a time, so that a failure costs only that photo. */
  async function uploadPhotos(): Promise<UploadResult> {
    const keys: string[] = [];
    for (const { photo, key } of attachments) {
      const result = key
        ? { data: { photoKeys: [key] }, error: undefined }
        : await uploadPhoto(photo);
      if (result.error) return { error: result.error };
      keys.push(...result.data.photoKeys);
    }
    return { keys };
  }

  return {
    attachments,
    uploadPhotos,
    addPhotos,
    removePhoto: (photo: Photo) =>
      setAttachments((current) => current.filter((attachment) => attachment.photo !== photo)),
    /** Makes the next attempt upload every photo again. */
    clearKeys: () => setAttachments((current) => current.map(({ photo }) => ({ photo }))),
  };
}
