import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecordsState } from 'src/features/records/recordsSlice';

/** `locked`: a cloud copy exists, and this device does not hold its key. */
export type BackupMode = 'off' | 'locked' | 'on';

/** What the device knows of the backup without the network. */
export interface BackupSummary {
  mode: BackupMode;
  lastSyncedAt: number | null;
  cloudShiftCount: number;
  /** Shifts of the cloud copy that an unlock and a first sync will add to this device. */
  lockedShiftCount: number;
  unreadableCount: number;
}

export interface SyncFailure {
  /** True if the server could not be reached, so that a retry alone can succeed. */
  isTransient: boolean;
  message: string;
}

export interface SyncProgress {
  direction: 'restore' | 'upload';
  fraction: number;
}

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
