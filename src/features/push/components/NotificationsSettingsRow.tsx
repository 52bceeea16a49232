import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from 'src/components/ListRow';
import { Pill } from 'src/components/Pill';
import { Text } from 'src/components/Text';
import { selectProfile } from 'src/features/profile/profileState';
import { useAppSelector } from 'src/hooks/redux';

import { selectPushStatus } from '../pushSlice';
import { PUSH_CHANNELS } from '../pushTopics';

export function NotificationsSettingsRow(): ReactNode {
  const navigation = useNavigation();
  const isRefused = useAppSelector(selectPushStatus) === 'refused';
  const mutedCount = useAppSelector(selectProfile)?.mutedPushTopics.length ?? 0;
  const topicCount = PUSH_CHANNELS.length;

  return (
    <ListRow
      title="Notifications"
      trailing={
        isRefused ? (
          <Pill tone="warning" label="Off" />
        ) : (
          <Text color="textMuted">
            {mutedCount === 0 ? 'All on' : `${topicCount - mutedCount} of ${topicCount} on`}
          </Text>
        )
      }
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
