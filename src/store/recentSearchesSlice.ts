import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { array, object, string } from 'yup';

import { customerDataCleared } from './sessionSlice';

const MAX_RECENT_SEARCHES = 6;

/** Most recent first. */
const initialState: { queries: string[] } = { queries: [] };

export const recentSearchesSchema = object({ queries: array(string().required()).required() });

const omitQuery = (queries: string[], query: string) =>
  queries.filter((recentQuery) => recentQuery.toLowerCase() !== query.toLowerCase());

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    searchSubmitted(state, { payload: query }: PayloadAction<string>) {
      if (!query) return;
      state.queries = [query, ...omitQuery(state.queries, query)].slice(0, MAX_RECENT_SEARCHES);
    },
    recentSearchRemoved(state, { payload: query }: PayloadAction<string>) {
      state.queries = omitQuery(state.queries, query);
    },
    recentSearchesRestored(state, { payload: queries }: PayloadAction<string[]>) {
      state.queries = queries;
    },
    recentSearchesCleared: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(customerDataCleared, () => initialState),
  selectors: { selectRecentSearches: (state) => state.queries },
});

export const {
  searchSubmitted,
  recentSearchRemoved,
  recentSearchesRestored,
  recentSearchesCleared,
} = recentSearchesSlice.actions;
export const { selectRecentSearches } = recentSearchesSlice.selectors;
