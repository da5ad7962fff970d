import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account } from '@/services/api/generatedApi';
import { sessionExpired } from '@/services/api/sessionExpired';
import type { StoredSession } from '@/services/sessionStorage';

type SessionUser = Pick<Account, 'id' | 'email'>;

interface SessionState {
  token: string | null;
  /** Outlives an expired token, because this customer's cart stays on the device. */
  user: SessionUser | null;
}

const initialState: SessionState = { token: null, user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<{ token: string; user: SessionUser }>) => ({
      token: payload.token,
      user: { id: payload.user.id, email: payload.user.email },
    }),
    sessionRestored: (_state, { payload }: PayloadAction<StoredSession>) => payload,
    /** The customer signed out, or another is signing in. Slices with customer data reset. */
    customerDataCleared: () => initialState,
  },
  extraReducers: (builder) =>
    builder.addCase(sessionExpired, (state) => {
      state.token = null;
    }),
  selectors: {
    selectToken: (state) => state.token,
    selectIsSignedIn: (state) => state.token !== null,
    selectUser: (state) => (state.token === null ? null : state.user),
    selectExpiredUser: (state) => (state.token === null ? state.user : null),
    /** The same before and after the token expires. */
    selectLastUserId: (state) => state.user?.id,
  },
});

export const { signedIn, sessionRestored, customerDataCleared } = sessionSlice.actions;
export const { selectToken, selectIsSignedIn, selectUser, selectExpiredUser, selectLastUserId } =
  sessionSlice.selectors;
