import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface CachedResponse<Data = unknown> {
  data: Data;
  fetchedAtMs: number;
}

export type CachedResponses = Record<string, CachedResponse>;

const initialState: CachedResponses = {};

// Separate from RTK Query's cache, which drops an unused entry when its tag is invalidated and
// would leave nothing to show if the signal then failed.
export const responseCacheSlice = createSlice({
  name: 'responseCache',
  initialState,
  reducers: {
    responsesLoaded(state, action: PayloadAction<CachedResponses>) {
      Object.assign(state, action.payload);
    },
    responseEvicted(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
});

export const { responsesLoaded, responseEvicted } = responseCacheSlice.actions;
