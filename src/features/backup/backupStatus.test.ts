import { getBackupStatus } from './backupStatus';

const NOW_MS = Date.parse('2027-01-13T06:00:00-08:00');

function getLabel({ waitingChangeCount = 0, progress = null, failure = null, ...summary }) {
  const state = {
    summary: {
      mode: 'on',
      lastSyncedAt: Date.parse('2027-01-13T05:42:00-08:00'),
      cloudShiftCount: 3,
      lockedShiftCount: 0,
      unreadableCount: 0,
      ...summary,
    },
    progress,
    failure,
  };
  return getBackupStatus(state, waitingChangeCount, NOW_MS)?.label;
}

const offline = { isTransient: true, message: 'No signal.' };

test.each([
  [{}, 'Backed up 5:42 AM'],
  [{ lastSyncedAt: Date.parse('2027-01-09T23:30:00-08:00') }, 'Backed up Jan 9'],
  [{ failure: offline }, 'Backed up 5:42 AM'],
  [{ waitingChangeCount: 1, failure: offline }, '1 change waiting'],
  [{ mode: 'off', waitingChangeCount: 3 }, 'Not backed up'],
  [{ mode: 'locked', waitingChangeCount: 3 }, 'Backup locked'],
  [{ lastSyncedAt: null }, 'Syncing'],
  [{ lastSyncedAt: null, failure: offline }, 'Waiting to sync'],
  [{ progress: { direction: 'restore', fraction: 0.4 } }, 'Restoring 40%'],
  [{ unreadableCount: 1 }, 'Needs attention'],
  [{ waitingChangeCount: 1, failure: { isTransient: false, message: 'Full.' } }, 'Needs attention'],
])('%j shows "%s"', (fields, expectedLabel) => {
  expect(getLabel(fields)).toBe(expectedLabel);
});
