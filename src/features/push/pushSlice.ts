import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type PushStatus = 'unknown' | 'registered' | 'refused' | 'failed';

interface PushState {
  status: PushStatus;
  /** The token that the server has for the current session. */
  registeredToken: string | null;
}

const initialState: PushState = { status: 'unknown', registeredToken: null };

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    pushRegistered: (_state, action: PayloadAction<string>): PushState => ({
      status: 'registered',
      registeredToken: action.payload,
    }),
    pushRefused: (): PushState => ({ status: 'refused', registeredToken: null }),
    pushFailed: (): PushState => ({ status: 'failed', registeredToken: null }),
    pushReset: () => initialState,
  },
  selectors: {
    selectPushStatus: (state) => state.status,
    selectRegisteredPushToken: (state) => state.registeredToken,
  },
});

export const { pushRegistered, pushRefused, pushFailed, pushReset } = pushSlice.actions;
export const { selectPushStatus, selectRegisteredPushToken } = pushSlice.selectors;
