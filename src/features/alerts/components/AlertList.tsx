import BellCheck from 'lucide-react-native/icons/bell-check';
import type { ReactNode } from 'react';

import { api } from 'src/api/generated';
import { EmptyState } from 'src/components/EmptyState';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';

import { NoticeList } from './NoticeList';

export function AlertList({ onOpenSettings }: { onOpenSettings: () => void }): ReactNode {
  const query = useCachedQuery(api.endpoints.listAlerts, undefined);

  return (
    <NoticeList
      query={query}
      subject="Alerts"
      emptyState={
        <EmptyState
          icon={BellCheck}
          title="No alerts"
          message="Gate alerts, closures, hoots and low tides show here as they are posted."
          action={{ label: 'Choose notifications', variant: 'secondary', onPress: onOpenSettings }}
        />
      }
    />
  );
}
