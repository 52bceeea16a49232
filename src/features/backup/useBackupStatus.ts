import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import type { IconComponent } from 'src/components/Icon';
import { useAppSelector } from 'src/hooks/redux';
import { useNow } from 'src/hooks/useNow';
import type { Tone } from 'src/theme/tokens';

import { selectBackup, selectWaitingChangeCount } from './backupSlice';
import { type BackupStatus, type BackupStatusKind, getBackupStatus } from './backupStatus';

interface StatusAppearance {
  icon: IconComponent;
  tone: Tone;
}

const APPEARANCES: Record<BackupStatusKind, StatusAppearance> = {
  off: { icon: CloudOff, tone: 'warning' },
  locked: { icon: Lock, tone: 'warning' },
  transferring: { icon: RefreshCw, tone: 'accent' },
  needsAttention: { icon: CloudAlert, tone: 'danger' },
  waiting: { icon: CloudUpload, tone: 'accent' },
  backedUp: { icon: CloudCheck, tone: 'success' },
};

export type DisplayedBackupStatus = BackupStatus & StatusAppearance;

export function useBackupStatus(): DisplayedBackupStatus | null {
  const backup = useAppSelector(selectBackup);
  const waitingChangeCount = useAppSelector(selectWaitingChangeCount);
  const status = getBackupStatus(backup, waitingChangeCount, useNow(60_000));
  return status && { ...status, ...APPEARANCES[status.kind] };
}
