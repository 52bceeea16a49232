import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { PendingChanges, RecordsSnapshot } from './recordRepository';
import type { PayStub, Shift } from './types';

/** A copy of the account's database. It changes only after a transaction has committed. */
export interface RecordsState extends RecordsSnapshot, PendingChanges {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** Incremented by every change made on this device. */
  editCount: number;
}

export interface RecordsChange {
  shifts?: readonly Shift[];
  payStubs?: readonly PayStub[];
  removedIds?: readonly string[];
}

const initialState: RecordsState = {
  loadStatus: 'loading',
  shifts: [],
  payStubs: [],
  waitingChangeCount: 0,
  pendingDeletionIds: [],
  editCount: 0,
};

function applyChange<Content extends { id: string }>(
  contents: Content[],
  saved: readonly Content[] = [],
  removedIds: readonly string[] = [],
): Content[] {
  const replacedIds = new Set([...removedIds, ...saved.map(({ id }) => id)]);
  const kept = contents.filter(({ id }) => !replacedIds.has(id));
  return kept.length === contents.length && saved.length === 0 ? contents : kept.concat(saved);
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsLoadStarted(state) {
      if (state.loadStatus === 'failed') state.loadStatus = 'loading';
    },
    recordsLoaded(state, { payload }: PayloadAction<RecordsSnapshot & PendingChanges>) {
      return { ...payload, loadStatus: 'ready', editCount: state.editCount };
    },
    recordsLoadFailed(state) {
      if (state.loadStatus === 'loading') state.loadStatus = 'failed';
    },
    recordsEdited(state, { payload }: PayloadAction<RecordsChange & PendingChanges>) {
      // Reading through the draft would create a proxy for every shift.
      const { shifts, payStubs } = original(state) ?? state;
      state.shifts = applyChange(shifts, payload.shifts, payload.removedIds);
      state.payStubs = applyChange(payStubs, payload.payStubs, payload.removedIds);
      state.waitingChangeCount = payload.waitingChangeCount;
      state.pendingDeletionIds = payload.pendingDeletionIds;
      state.editCount += 1;
    },
    waitingChangesCounted(state, { payload }: PayloadAction<number>) {
      state.waitingChangeCount = payload;
    },
  },
  selectors: {
    selectRecordsLoadStatus: (state) => state.loadStatus,
    /** In no particular order, duplicates included. */
    selectShifts: (state): readonly Shift[] => state.shifts,
    selectPayStubs: (state): readonly PayStub[] => state.payStubs,
    selectPendingDeletionIds: (state) => state.pendingDeletionIds,
    selectEditCount: (state) => state.editCount,
  },
});

export const {
  recordsEdited,
  recordsLoaded,
  recordsLoadFailed,
  recordsLoadStarted,
  waitingChangesCounted,
} = recordsSlice.actions;

export const {
  selectEditCount,
  selectPayStubs,
  selectPendingDeletionIds,
  selectRecordsLoadStatus,
  selectShifts,
} = recordsSlice.selectors;
