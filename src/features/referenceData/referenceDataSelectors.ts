import { createSelector } from '@reduxjs/toolkit';

import builtInTables from 'src/api/builtInTables.generated.json';
import { api, type ReferenceData } from 'src/api/generated';
import { createPayTables } from 'src/features/pay/payTables';
import { selectCachedResponse } from 'src/features/responseCache/responseCache';
import type { RootState } from 'src/store/types';

/** The tables last fetched from the server, or until then the ones built into the app. */
export function selectReferenceData(state: RootState): ReferenceData {
  const response = selectCachedResponse(state, api.endpoints.getReferenceData, undefined);
  return response?.data ?? (builtInTables as ReferenceData);
}

export const selectPayTables = createSelector([selectReferenceData], createPayTables);
