import { formatMonthDay } from 'src/utils/plainDate';
import { formatPortTime, getPortDate } from 'src/utils/portTime';
import { formatCount } from 'src/utils/text';

import type { BackupState } from './backupSlice';

export type BackupStatusKind =
  'off' | 'locked' | 'transferring' | 'needsAttention' | 'waiting' | 'backedUp';

export interface BackupStatus {
  kind: BackupStatusKind;
  /** Short enough for a pill. */
  label: string;
  detail: string;
}

/** Null until the summary has been read from storage. */
export function getBackupStatus(
  { summary, progress, failure }: BackupState,
  waitingChangeCount: number,
  nowMs: number,
): BackupStatus | null {
  const blockingFailure = failure && !failure.isTransient ? failure : null;
  if (!summary) return blockingFailure && describeProblem(blockingFailure.message);

  if (summary.mode === 'off') {
    return {
      kind: 'off',
      label: 'Not backed up',
      detail: 'Your timebook is only on this phone. If the phone is lost, so are your shifts.',
    };
  }
  if (summary.mode === 'locked') {
    const shiftCount = formatCount(summary.cloudShiftCount, 'shift');
    return {
      kind: 'locked',
      label: 'Backup locked',
      detail: `Your backup holds ${shiftCount}. Enter your passphrase to use it on this phone.`,
    };
  }
  if (progress) {
    const action = progress.direction === 'restore' ? 'Restoring' : 'Backing up';
    return {
      kind: 'transferring',
      label: `${action} ${Math.floor(progress.fraction * 100)}%`,
      detail: 'You can keep using Tideflats in the meantime.',
    };
  }
  if (blockingFailure) return describeProblem(blockingFailure.message);
  if (summary.unreadableCount > 0) {
    const entryCount = formatCount(summary.unreadableCount, 'entry', 'entries');
    return describeProblem(
      `${entryCount} in your backup can’t be read on this phone. Update Tideflats. If a shift is still missing, save it again on the phone that has it.`,
    );
  }
  if (waitingChangeCount > 0) {
    return {
      kind: 'waiting',
      label: `${formatCount(waitingChangeCount, 'change')} waiting`,
      detail: 'Saved on this phone. Backup carries on by itself as soon as it can.',
    };
  }
  if (summary.lastSyncedAt === null) {
    return {
      kind: 'waiting',
      label: failure ? 'Waiting to sync' : 'Syncing',
      detail: 'Your backup is on. This phone is catching up with it.',
    };
  }

  const date = getPortDate(summary.lastSyncedAt);
  const isToday = date === getPortDate(nowMs);
  return {
    kind: 'backedUp',
    label: `Backed up ${isToday ? formatPortTime(summary.lastSyncedAt) : formatMonthDay(date)}`,
    detail: 'Everything on this phone is in your backup, encrypted so that only you can read it.',
  };
}

function describeProblem(detail: string): BackupStatus {
  return { kind: 'needsAttention', label: 'Needs attention', detail };
}
