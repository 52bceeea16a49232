import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { QueryState } from 'src/api/queryState';
import { Button } from 'src/components/Button';
import { CardSegment } from 'src/components/Card';
import { QueryList } from 'src/components/QueryList';
import { spacing } from 'src/theme/tokens';

export interface PagedQuery<Item> extends QueryState<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedCardListProps<Item> {
  query: PagedQuery<Item>;
  /** Names the data in the offline banner. */
  subject: string;
  emptyState: ReactElement;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  bottomPadding?: number;
}

/** An infinite query as one card of rows, with its loading, empty, error and offline states. */
export function PagedCardList<Item>({
  query,
  subject,
  emptyState,
  getKey,
  renderItem,
  bottomPadding,
}: PagedCardListProps<Item>): ReactNode {
  const items = query.currentData?.pages.flatMap((page) => page.items) ?? [];

  return (
    <QueryList
      query={query}
      subject={subject}
      emptyState={emptyState}
      data={items}
      keyExtractor={getKey}
      bottomPadding={bottomPadding}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      ListHeaderComponentStyle={query.error ? styles.banner : undefined}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="plain"
            label="Show older"
            isLoading={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        ) : null
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderItem(item)}
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({ banner: { paddingBottom: spacing.md } });
