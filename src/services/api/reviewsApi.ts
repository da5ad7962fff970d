import type { ApiRequest } from './baseQuery';
import {
  api,
  type ListReviewsApiArg,
  type ReviewPage,
  type UploadedReviewPhotos,
} from './generatedApi';

export type ReviewFilter = Pick<ListReviewsApiArg, 'stars' | 'hasPhotos'> &
  Required<Pick<ListReviewsApiArg, 'sort'>>;

interface PhotoUpload extends Pick<ApiRequest, 'onUploadProgress'> {
  body: FormData;
}

export const { useListReviewPagesInfiniteQuery, useUploadReviewPhotoFormMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listReviewPages: build.infiniteQuery<
        ReviewPage,
        ReviewFilter & { rugId: string },
        string | null
      >({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
        query: ({ queryArg: { rugId, ...filter }, pageParam }) => ({
          url: `/rugs/${encodeURIComponent(rugId)}/reviews`,
          params: { ...filter, cursor: pageParam },
        }),
        providesTags: ['reviews'],
      }),
      // The generated endpoint would send the files as JSON and report no progress.
      uploadReviewPhotoForm: build.mutation<UploadedReviewPhotos, PhotoUpload>({
        query: (upload) => ({ url: '/reviews/photos', method: 'POST', ...upload }),
      }),
    }),
  });
