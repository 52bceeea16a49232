import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { api } from 'src/api/generated';
import { EmptyState } from 'src/components/EmptyState';
import { QueryBoundary } from 'src/components/QueryBoundary';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Skeleton } from 'src/components/Skeleton';
import { JobDetail } from 'src/features/dispatch/components/JobDetail';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import type { RootScreenProps } from 'src/navigation/routes';
import { isApiError } from 'src/services/apiError';

export function JobDetailScreen({ route }: RootScreenProps<'JobDetail'>): ReactNode {
  const { boardId, jobId } = route.params;
  const query = useCachedQuery(api.endpoints.getBoard, { boardId });
  const { currentData: board, error } = query;
  const job = board?.jobs.find(({ id }) => id === jobId);

  if (board && job) {
    const withdrawalMessage = isApiError(error) && error.status === 404 ? error.message : undefined;
    return <JobDetail board={board} job={job} withdrawalMessage={withdrawalMessage} />;
  }

  return (
    <Screen title="Job">
      <ScrollContent>
        <QueryBoundary query={query} skeleton={<Skeleton hasSummary rowCount={3} />}>
          {() => (
            <EmptyState
              icon={SearchX}
              title="Job not found"
              message="This job is not on the board. Go back to see the current one."
            />
          )}
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}
