import { api, type RugListPage, type SearchRugsApiArg } from './generatedApi';

const searchApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The pages after the first. They are cached apart from it, because only it is persisted. */
    searchMoreRugs: build.infiniteQuery<RugListPage, SearchRugsApiArg, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/search',
        params: { ...queryArg, cursor: pageParam ?? queryArg.cursor },
      }),
    }),
  }),
});

export const { useSearchMoreRugsInfiniteQuery } = searchApi;
