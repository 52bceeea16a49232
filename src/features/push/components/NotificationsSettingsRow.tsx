import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { ListRow } from 'src/components/ListRow';
import { Pill } from 'src/components/Pill';
import { IconTile } from 'src/components/Tile';
import { selectProfile } from 'src/features/profile/profileState';
import { useAppSelector } from 'src/hooks/redux';

import { selectPushStatus } from '../pushSlice';
import { PUSH_CHANNELS } from '../pushTopics';

export function NotificationsSettingsRow(): ReactNode {
  const navigation = useNavigation();
  const isRefused = useAppSelector(selectPushStatus) === 'refused';
  const mutedCount = useAppSelector(selectProfile)?.mutedPushTopics.length ?? 0;
  const topicCount = PUSH_CHANNELS.length;
  const summary = mutedCount === 0 ? 'All on' : `${topicCount - mutedCount} of ${topicCount} on`;

  return (
    <ListRow
      leading={<IconTile icon={Bell} />}
      title="Notifications"
      titleBadge={isRefused && <Pill tone="warning" label="Off" />}
      subtitle={isRefused ? undefined : summary}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
