import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Banner } from 'src/components/Banner';
import { Button } from 'src/components/Button';
import { Card } from 'src/components/Card';
import { ProgressBar } from 'src/components/ProgressBar';
import { Column } from 'src/components/Stack';
import { SummaryBar } from 'src/components/SummaryCard';
import { selectPayStubs, selectShifts } from 'src/features/records/recordsSlice';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { formatInteger } from 'src/utils/text';

import { selectBackup, selectWaitingChangeCount, syncRequested } from '../backupSlice';
import type { DisplayedBackupStatus } from '../useBackupStatus';
import { IconHeading } from './IconHeading';

export function BackupStatusCard({ status }: { status: DisplayedBackupStatus }): ReactNode {
  const navigation = useNavigation();

  return (
    <Card>
      <IconHeading
        icon={status.icon}
        tone={status.tone}
        title={status.label}
        message={status.detail}
      />
      {status.kind === 'off' ? (
        <Button label="Turn on backup" onPress={() => navigation.navigate('TurnOnBackup')} />
      ) : status.kind === 'locked' ? (
        <Button label="Unlock backup" onPress={() => navigation.navigate('UnlockBackup')} />
      ) : (
        <SyncControls label={status.label} />
      )}
    </Card>
  );
}

function SyncControls({ label }: { label: string }): ReactNode {
  const dispatch = useAppDispatch();
  const { progress, failure, isSyncing } = useAppSelector(selectBackup);
  const shiftCount = useAppSelector(selectShifts).length;
  const payStubCount = useAppSelector(selectPayStubs).length;
  const waitingChangeCount = useAppSelector(selectWaitingChangeCount);
  if (progress) return <ProgressBar label={label} fraction={progress.fraction} />;

  return (
    <Column gap="md">
      <SummaryBar
        items={[
          { label: shiftCount === 1 ? 'Shift' : 'Shifts', value: formatInteger(shiftCount) },
          { label: 'Stubs', value: formatInteger(payStubCount) },
          { label: 'Waiting', value: formatInteger(waitingChangeCount) },
        ]}
      />
      {failure?.isTransient && <Banner icon={CircleAlert} message={failure.message} />}
      <Button
        variant="secondary"
        label="Sync now"
        isLoading={isSyncing}
        onPress={() => dispatch(syncRequested())}
      />
    </Column>
  );
}
