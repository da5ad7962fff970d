import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

const STALE_AFTER_SECONDS = 30;

/** The API without endpoints; `generatedApi.ts` adds them from the server's OpenAPI file. */
export const baseApi = createApi({
  baseQuery,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
