import type { ReactNode } from 'react';

import type { QueryState } from 'src/api/queryState';

import { QueryBoundary, StaleBanner } from './QueryBoundary';
import { ListContent, type ListContentProps, ScrollContent } from './ScrollContent';

interface QueryListProps<Item> extends ListContentProps<Item> {
  query: QueryState<unknown>;
  /** Names the data in the "as of" banner. */
  subject: string;
  /** Shown when the query has answered and `data` is empty. */
  emptyState: ReactNode;
}

/** A query's rows as a virtualised list, with its loading, error, offline and empty states. */
export function QueryList<Item>({
  query,
  subject,
  emptyState,
  ...listProps
}: QueryListProps<Item>): ReactNode {
  const staleBanner = <StaleBanner query={query} subject={subject} />;

  return listProps.data?.length ? (
    <ListContent {...listProps} ListHeaderComponent={staleBanner} onRefresh={query.refetch} />
  ) : (
    <ScrollContent onRefresh={query.refetch}>
      {staleBanner}
      <QueryBoundary query={query}>{() => emptyState}</QueryBoundary>
    </ScrollContent>
  );
}
