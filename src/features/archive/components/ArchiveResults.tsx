import { type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from 'src/components/Button';
import { CardSegment } from 'src/components/Card';
import { QueryBoundary, StaleBanner } from 'src/components/QueryBoundary';
import { ListContent } from 'src/components/ScrollContent';
import { SectionHeader } from 'src/components/SectionHeader';
import { Column } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { useTheme } from 'src/theme/theme';
import { spacing } from 'src/theme/tokens';
import { formatDateWithYear, formatWeekday } from 'src/utils/plainDate';
import { formatCount } from 'src/utils/text';

import type { ArchiveSearch } from '../useArchiveSearch';
import { ArchiveRow } from './ArchiveRow';

interface ArchiveResultsProps {
  search: ArchiveSearch;
  emptyState: ReactElement;
}

export function ArchiveResults({ search, emptyState }: ArchiveResultsProps): ReactNode {
  const items = search.currentData ?? [];

  return (
    <ListContent
      // Starts each new search at the top.
      key={search.currentData ? 'loaded' : 'loading'}
      data={items}
      keyExtractor={(item) => item.id}
      keyboardDismissMode="on-drag"
      onRefresh={search.refetch}
      onEndReached={() => search.hasNextPageFailed || search.fetchNextPage()}
      ListHeaderComponent={<StaleBanner query={search} subject="Results" />}
      ListEmptyComponent={
        <Column style={styles.block}>
          <QueryBoundary query={search}>{() => emptyState}</QueryBoundary>
        </Column>
      }
      ListFooterComponent={items.length > 0 ? <PageFooter search={search} /> : null}
      renderItem={({ item, index }) => {
        const isFirst = items[index - 1]?.date !== item.date;
        return (
          <>
            {isFirst && (
              <SectionHeader
                title={`${formatWeekday(item.date)}, ${formatDateWithYear(item.date)}`}
              />
            )}
            <CardSegment isFirst={isFirst} isLast={items[index + 1]?.date !== item.date}>
              <ArchiveRow item={item} />
            </CardSegment>
          </>
        );
      }}
    />
  );
}

function PageFooter({ search }: { search: ArchiveSearch }): ReactNode {
  const { colors } = useTheme();
  let content = (
    <Text variant="caption" color="textMuted" align="center">
      {formatCount(search.currentData?.length ?? 0, 'result')}
    </Text>
  );
  if (search.hasNextPageFailed) {
    content = (
      <Button variant="outline" label="More did not load. Retry" onPress={search.fetchNextPage} />
    );
  } else if (search.hasNextPage) {
    content = search.isFetching ? (
      <ActivityIndicator aria-label="Loading more" color={colors.accent} />
    ) : (
      <Button variant="outline" label="Show more" onPress={search.fetchNextPage} />
    );
  }
  return <Column style={styles.block}>{content}</Column>;
}

const styles = StyleSheet.create({ block: { paddingTop: spacing.lg } });
