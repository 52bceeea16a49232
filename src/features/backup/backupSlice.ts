import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { resourceChanged } from 'src/features/realtime/realtimeSlice';
import type { RecordsState } from 'src/features/records/recordsSlice';

import { TIMEBOOK_TAG } from './backupApi';
import type { BackupSummary, SyncFailure, SyncProgress } from './types';

export interface BackupState {
  /** Null until it has been read from storage. */
  summary: BackupSummary | null;
  isSyncing: boolean;
  /** Set only while a transfer spans several requests. */
  progress: SyncProgress | null;
  failure: SyncFailure | null;
  syncRequestCount: number;
}

const initialState: BackupState = {
  summary: null,
  isSyncing: false,
  progress: null,
  failure: null,
  syncRequestCount: 0,
};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupSummaryLoaded(state, { payload }: PayloadAction<BackupSummary>) {
      state.summary = payload;
    },
    syncRequested(state) {
      state.syncRequestCount += 1;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncProgressed(state, { payload }: PayloadAction<SyncProgress>) {
      state.progress = payload;
    },
    syncFinished(state, { payload }: PayloadAction<SyncFailure | null>) {
      state.isSyncing = false;
      state.progress = null;
      state.failure = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(resourceChanged, (state, { payload }) => {
      if (payload.tag === TIMEBOOK_TAG) state.syncRequestCount += 1;
    }),
  selectors: {
    selectBackup: (state) => state,
    selectIsBackupOn: (state) => state.summary?.mode === 'on',
    selectLockedShiftCount: (state) => state.summary?.lockedShiftCount ?? 0,
    selectSyncRequestCount: (state) => state.syncRequestCount,
  },
});

export const { backupSummaryLoaded, syncFinished, syncProgressed, syncRequested, syncStarted } =
  backupSlice.actions;

export const { selectBackup, selectIsBackupOn, selectLockedShiftCount, selectSyncRequestCount } =
  backupSlice.selectors;

export function selectWaitingChangeCount(state: { records: RecordsState }): number {
  return state.records.waitingChangeCount;
}
