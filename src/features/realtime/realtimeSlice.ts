import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface RealtimeState {
  isConnected: boolean;
}

const initialState: RealtimeState = { isConnected: false };

export const realtimeSlice = createSlice({
  name: 'realtime',
  initialState,
  reducers: {
    connectionChanged: (_state, action: PayloadAction<boolean>) => ({
      isConnected: action.payload,
    }),
  },
  selectors: { selectIsRealtimeConnected: (state) => state.isConnected },
});

export const { connectionChanged } = realtimeSlice.actions;
export const { selectIsRealtimeConnected } = realtimeSlice.selectors;

/** The server's data under an OpenAPI tag has changed, or may have while the socket was down. */
export const resourceChanged = createAction<{ tag: string }>('realtime/resourceChanged');
