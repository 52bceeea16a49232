import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from 'src/components/Banner';
import { useAppSelector } from 'src/hooks/redux';
import { formatCount } from 'src/utils/text';

import { selectLockedShiftCount } from '../backupSlice';
import { useBackupStatus } from '../useBackupStatus';

/** Explains why a new phone's timebook lacks the shifts of the account's backup. */
export function RestoreBanner(): ReactNode {
  const navigation = useNavigation();
  const status = useBackupStatus();
  const lockedShiftCount = useAppSelector(selectLockedShiftCount);
  if (!status || lockedShiftCount === 0) return null;

  const shiftCount = formatCount(lockedShiftCount, 'shift');
  return status.kind === 'locked' ? (
    <Banner
      icon={status.icon}
      message={`Your backup has ${shiftCount} for this phone.`}
      action={{ label: 'Unlock', onPress: () => navigation.navigate('UnlockBackup') }}
    />
  ) : (
    <Banner
      icon={status.icon}
      tone={status.tone}
      message={`Bringing back ${shiftCount}`}
      action={{ label: status.label, onPress: () => navigation.navigate('Backup') }}
    />
  );
}
