import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface AuthState {
  userId: string | null;
  email: string | null;
  /** The server refused the token. The account's data stays usable until the next sign-in. */
  isSessionExpired: boolean;
}

export const SIGNED_OUT: AuthState = { userId: null, email: null, isSessionExpired: false };

export const authSlice = createSlice({
  name: 'auth',
  initialState: SIGNED_OUT,
  reducers: {
    /** Resets the store: see `createStore`. */
    accountChanged: (_state, action: PayloadAction<AuthState>) => action.payload,
    sessionExpired: (state) => ({ ...state, isSessionExpired: true }),
    sessionRenewed: (state) => ({ ...state, isSessionExpired: false }),
  },
  selectors: {
    selectUserId: (state) => state.userId,
    selectEmail: (state) => state.email,
    selectIsSignedIn: (state) => state.userId !== null,
    selectIsSessionExpired: (state) => state.isSessionExpired,
    selectHasValidSession: (state) => state.userId !== null && !state.isSessionExpired,
  },
});

export const { accountChanged, sessionExpired, sessionRenewed } = authSlice.actions;
export const {
  selectUserId,
  selectEmail,
  selectIsSignedIn,
  selectIsSessionExpired,
  selectHasValidSession,
} = authSlice.selectors;
