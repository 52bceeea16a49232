import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { EmptyState } from 'src/components/EmptyState';
import { Screen } from 'src/components/Screen';
import { PagedCardList } from 'src/features/community/components/PagedCardList';
import { useReportedItemPagesInfiniteQuery } from 'src/features/community/pagedEndpoints';
import { ReportedItem } from 'src/features/moderation/components/ReportedItem';

export function ReportQueueScreen(): ReactNode {
  const queueQuery = useReportedItemPagesInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  return (
    <Screen title="Report queue">
      <PagedCardList
        query={queueQuery}
        subject="Reports"
        getKey={(item) => item.contentId}
        renderItem={(item) => <ReportedItem item={item} />}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title="All clear"
            message="Posts, replies and photos that workers report wait for you here."
          />
        }
      />
    </Screen>
  );
}
