import type { ReactNode } from 'react';

import { QueryBoundary, StaleBanner } from 'src/components/QueryBoundary';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Skeleton } from 'src/components/Skeleton';
import { SessionDateControls } from 'src/features/dispatch/components/SessionDateControls';
import { SummaryContent } from 'src/features/summary/components/SummaryContent';
import { useDispatchSummary } from 'src/features/summary/useDispatchSummary';
import { useToday } from 'src/hooks/useNow';
import type { RootScreenProps } from 'src/navigation/routes';
import { addDays } from 'src/utils/plainDate';

export function SummaryScreen({
  navigation,
  route: { params },
}: RootScreenProps<'Summary'>): ReactNode {
  const today = useToday();
  const { date = today, session = 'Day' } = params ?? {};
  const query = useDispatchSummary({ date, session });

  return (
    <Screen title="Summary">
      <ScrollContent onRefresh={query.refetch}>
        <StaleBanner query={query} subject="Summary" />
        <SessionDateControls
          session={session}
          date={date}
          maxDate={addDays(today, 1)}
          onChangeSession={(newSession) => navigation.setParams({ session: newSession })}
          onChangeDate={(newDate) => navigation.setParams({ date: newDate })}
        />
        <QueryBoundary query={query} skeleton={<Skeleton hasSummary />}>
          {(summary) => <SummaryContent summary={summary} />}
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}
