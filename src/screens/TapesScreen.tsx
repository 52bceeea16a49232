import Archive from 'lucide-react-native/icons/archive';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { api } from 'src/api/generated';
import { Button } from 'src/components/Button';
import { EmptyState } from 'src/components/EmptyState';
import { createGroupedListProps } from 'src/components/groupedRows';
import { IconButton } from 'src/components/IconButton';
import { QueryList } from 'src/components/QueryList';
import { Screen } from 'src/components/Screen';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import { TapeRow } from 'src/features/tapes/components/TapeRow';
import { useToday } from 'src/hooks/useNow';
import type { RootScreenProps } from 'src/navigation/routes';
import { spacing } from 'src/theme/tokens';
import { groupBy } from 'src/utils/collections';
import { formatRelativeDate } from 'src/utils/plainDate';

/** The tapes of the latest ten dates. Older ones are in the archive. */
export function TapesScreen({ navigation }: RootScreenProps<'Tapes'>): ReactNode {
  const today = useToday();
  const query = useCachedQuery(api.endpoints.listTapes, {});
  const { items = [], nextCursor } = query.currentData ?? {};
  const groups = [...groupBy(items, (tape) => tape.date)].map(([date, rows]) => ({
    key: date,
    title: formatRelativeDate(date, today),
    rows,
  }));
  const openArchive = (): void => navigation.navigate('Archive', { type: 'tape' });

  return (
    <Screen
      title="Tapes"
      actions={<IconButton icon={Search} label="Search tapes" onPress={openArchive} />}
    >
      <QueryList
        query={query}
        subject="Tapes"
        emptyState={
          <EmptyState
            icon={AudioLines}
            title="No tapes yet"
            message="The early and final hotline tapes show up here as they are posted."
          />
        }
        {...createGroupedListProps(groups, (tape) => <TapeRow tape={tape} />)}
        ListFooterComponent={
          nextCursor ? (
            <Button
              variant="secondary"
              icon={Archive}
              label="Older tapes"
              onPress={() => navigation.navigate('Archive', { type: 'tape', endDate: nextCursor })}
              style={styles.olderButton}
            />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ olderButton: { marginTop: spacing.md } });
