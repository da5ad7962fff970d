import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionExpired } from '@/services/api/sessionExpired';

interface SessionUser {
  id: string;
  email: string;
}

interface SessionState {
  token: string | null;
  user: SessionUser | null;
}

const initialState: SessionState = { token: null, user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<{ token: string; user: SessionUser }>) =>
      action.payload,
    signedOut: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(sessionExpired, () => initialState),
  selectors: {
    selectToken: (state) => state.token,
    selectUser: (state) => state.user,
    selectIsSignedIn: (state) => state.token !== null,
  },
});

export const { signedIn, signedOut } = sessionSlice.actions;
export const { selectToken, selectUser, selectIsSignedIn } = sessionSlice.selectors;
