import { isConnectionError, type ApiError } from './errors';
import { api, type RugDetail } from './generatedApi';

export const { useListComparedRugsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    /** Reads each rug through the `getRug` cache, and leaves out those that are not on sale. */
    listComparedRugs: build.query<RugDetail[], string[]>({
      async queryFn(rugIds, { dispatch }) {
        const results = await Promise.all(
          rugIds.map((rugId) =>
            dispatch(api.endpoints.getRug.initiate({ rugId }, { subscribe: false })),
          ),
        );
        const failure = results.find(({ data, error }) => !data && isConnectionError(error));
        if (failure) return { error: failure.error as ApiError };
        return { data: results.flatMap(({ data }) => (data?.active ? [data] : [])) };
      },
    }),
  }),
});
