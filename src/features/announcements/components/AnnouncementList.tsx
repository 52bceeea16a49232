import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';

import { api } from 'src/api/generated';
import { EmptyState } from 'src/components/EmptyState';
import { NoticeList } from 'src/features/alerts/components/NoticeList';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';

export function AnnouncementList(): ReactNode {
  const navigation = useNavigation();
  const query = useCachedQuery(api.endpoints.listAnnouncements, undefined);

  return (
    <NoticeList
      query={query}
      subject="Announcements"
      emptyState={
        <EmptyState
          icon={Megaphone}
          title="No announcements yet"
          message="Meetings, votes and news from the hall show here."
          action={{
            label: 'Choose notifications',
            variant: 'secondary',
            onPress: () => navigation.navigate('Notifications'),
          }}
        />
      }
    />
  );
}
