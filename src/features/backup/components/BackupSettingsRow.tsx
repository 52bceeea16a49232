import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import { ListRow } from 'src/components/ListRow';
import { Pill } from 'src/components/Pill';
import { IconTile } from 'src/components/Tile';

import { useBackupStatus } from '../useBackupStatus';

export function BackupSettingsRow(): ReactNode {
  const navigation = useNavigation();
  const status = useBackupStatus();

  return (
    <ListRow
      leading={<IconTile icon={CloudUpload} />}
      title="Backup"
      titleBadge={status && <Pill label={status.label} tone={status.tone} icon={status.icon} />}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
