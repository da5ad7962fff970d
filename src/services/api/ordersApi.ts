import { api, type OrderPage } from './generatedApi';

export const { useListOrderPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listOrderPages: build.infiniteQuery<OrderPage, void, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      query: ({ pageParam }) => ({ url: '/orders', params: { cursor: pageParam } }),
      providesTags: ['orders'],
    }),
  }),
});
