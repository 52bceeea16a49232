import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { CardList } from 'src/components/Card';
import { Icon } from 'src/components/Icon';
import { ListRow } from 'src/components/ListRow';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Skeleton } from 'src/components/Skeleton';
import { selectIsBackupOn } from 'src/features/backup/backupSlice';
import { syncTimebook } from 'src/features/backup/backupThunks';
import { BackupBenefits } from 'src/features/backup/components/BackupBenefits';
import { BackupStatusCard } from 'src/features/backup/components/BackupStatusCard';
import { useBackupStatus } from 'src/features/backup/useBackupStatus';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import type { RootScreenProps } from 'src/navigation/routes';

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>): ReactNode {
  const dispatch = useAppDispatch();
  const status = useBackupStatus();
  const isBackupOn = useAppSelector(selectIsBackupOn);

  return (
    <Screen title="Backup">
      <ScrollContent onRefresh={() => dispatch(syncTimebook())}>
        {status ? <BackupStatusCard status={status} /> : <Skeleton hasSummary rowCount={2} />}
        {status?.kind === 'off' && <BackupBenefits />}
        {status && (
          <CardList>
            {isBackupOn && (
              <ListRow
                title="Change passphrase"
                subtitle="Forgot it? This phone can set a new one without the old."
                leading={<Icon icon={KeyRound} color="accent" />}
                onPress={() => navigation.navigate('ChangePassphrase')}
              />
            )}
            {status.kind === 'locked' && (
              <ListRow
                title="Forgot your passphrase?"
                leading={<Icon icon={LifeBuoy} color="accent" />}
                onPress={() => navigation.navigate('ForgotPassphrase')}
              />
            )}
            <ListRow
              title="Remove from this phone"
              titleColor="danger"
              subtitle="For when you sell it or give it away."
              leading={<Icon icon={Trash} color="danger" />}
              onPress={() => navigation.navigate('RemoveFromPhone')}
            />
          </CardList>
        )}
      </ScrollContent>
    </Screen>
  );
}
