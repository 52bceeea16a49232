import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from 'src/components/ListRow';
import { Pill } from 'src/components/Pill';

import { useBackupStatus } from '../useBackupStatus';

export function BackupSettingsRow(): ReactNode {
  const navigation = useNavigation();
  const status = useBackupStatus();

  return (
    <ListRow
      title="Backup"
      titleBadge={status && <Pill label={status.label} tone={status.tone} icon={status.icon} />}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
