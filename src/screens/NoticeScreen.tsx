import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { EmptyState } from 'src/components/EmptyState';
import { QueryBoundary, StaleBanner } from 'src/components/QueryBoundary';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Skeleton } from 'src/components/Skeleton';
import { NoticeDetail } from 'src/features/alerts/components/NoticeDetail';
import { NOTICE_KIND_LABELS } from 'src/features/alerts/noticeLabels';
import { useNotice } from 'src/features/alerts/useNotice';
import type { RootScreenProps } from 'src/navigation/routes';
import { isApiError } from 'src/services/apiError';

/** One alert or announcement, as opened from its list or from a push. */
export function NoticeScreen({ route, navigation }: RootScreenProps<'Notice'>): ReactNode {
  const query = useNotice(route.params.noticeId);
  const kind = query.currentData?.kind;
  const isRemoved = isApiError(query.error) && query.error.status === 404;

  return (
    <Screen title={kind ? NOTICE_KIND_LABELS[kind] : 'Notice'}>
      <ScrollContent onRefresh={query.refetch}>
        {isRemoved ? (
          <EmptyState
            icon={BellOff}
            title="This notice was removed"
            message="It no longer applies."
            action={{ label: 'See current alerts', onPress: () => navigation.popTo('Alerts') }}
          />
        ) : (
          <>
            <StaleBanner query={query} subject="Notice" />
            <QueryBoundary query={query} skeleton={<Skeleton hasSummary rowCount={2} />}>
              {(notice) => <NoticeDetail notice={notice} />}
            </QueryBoundary>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
