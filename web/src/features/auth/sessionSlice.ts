import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  userId: string | null;
  /** The server refused the token. The page stays mounted, so that unsaved work survives. */
  isExpired: boolean;
}

const initialState: SessionState = { userId: null, isExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<string>) => ({
      userId: action.payload,
      isExpired: false,
    }),
    sessionExpired: (state) => ({ ...state, isExpired: true }),
  },
  selectors: {
    selectIsSignedIn: (state) => state.userId !== null,
    selectIsSessionExpired: (state) => state.isExpired,
  },
});

export const { sessionStarted, sessionExpired } = sessionSlice.actions;
export const { selectIsSignedIn, selectIsSessionExpired } = sessionSlice.selectors;
