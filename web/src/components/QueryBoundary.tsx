import { CloudOff, RotateCw } from 'lucide-react';
import type { ReactNode } from 'react';

import type { QueryState } from 'src/api/queryState';
import { getErrorMessage } from 'src/services/apiError';
import { formatPortDateTime } from 'src/utils/portTime';

import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states. A failed refresh keeps the data, under its "as of" time. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  const { currentData, error, isFetching, fulfilledTimeStamp, refetch } = query;

  if (currentData !== undefined) {
    return (
      <>
        {!!error && fulfilledTimeStamp && (
          <Banner tone="warning" onRetry={refetch}>
            Couldn’t refresh. Shown as of {formatPortDateTime(fulfilledTimeStamp)}.
          </Banner>
        )}
        {children(currentData)}
      </>
    );
  }
  if (!error || isFetching) return <Skeleton />;

  return (
    <EmptyState icon={CloudOff} title="This didn’t load" message={getErrorMessage(error)}>
      <Button icon={RotateCw} onClick={refetch}>
        Retry
      </Button>
    </EmptyState>
  );
}

export function Skeleton(): ReactNode {
  return (
    <div className="card list skeleton" role="status" aria-label="Loading">
      {Array.from({ length: 5 }, (_, index) => (
        <div key={index} className="list-row">
          <span className="tile" />
          <span className="list-row-title skeleton-lines" />
        </div>
      ))}
    </div>
  );
}
