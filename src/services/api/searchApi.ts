import { api, type RugListPage, type SearchResults, type SearchRugsApiArg } from './generatedApi';

const searchApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** A search for its count alone. Its own endpoint keeps it out of the persisted cache. */
    countRugs: build.query<SearchResults, SearchRugsApiArg>({
      query: (params) => ({ url: '/search', params: { ...params, limit: 1 } }),
    }),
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

export const { useCountRugsQuery, useSearchMoreRugsInfiniteQuery } = searchApi;
