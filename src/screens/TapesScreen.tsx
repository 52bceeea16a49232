import Archive from 'lucide-react-native/icons/archive';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { api } from 'src/api/generated';
import { Button } from 'src/components/Button';
import { CardList } from 'src/components/Card';
import { EmptyState } from 'src/components/EmptyState';
import { IconButton } from 'src/components/IconButton';
import { QueryBoundary, StaleBanner } from 'src/components/QueryBoundary';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Section } from 'src/components/SectionHeader';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import { TapeRow } from 'src/features/tapes/components/TapeRow';
import { useToday } from 'src/hooks/useNow';
import type { RootScreenProps } from 'src/navigation/routes';
import { groupBy } from 'src/utils/collections';
import { formatRelativeDate } from 'src/utils/plainDate';

/** The tapes of the latest ten dates. Older ones are in the archive. */
export function TapesScreen({ navigation }: RootScreenProps<'Tapes'>): ReactNode {
  const today = useToday();
  const query = useCachedQuery(api.endpoints.listTapes, {});
  const openArchive = (): void => navigation.navigate('Archive', { type: 'tape' });

  return (
    <Screen
      title="Tapes"
      actions={<IconButton icon={Search} label="Search tapes" onPress={openArchive} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        <StaleBanner query={query} subject="Tapes" />
        <QueryBoundary query={query}>
          {({ items, nextCursor }) => (
            <>
              {items.length === 0 && (
                <EmptyState
                  icon={AudioLines}
                  title="No tapes yet"
                  message="The early and final hotline tapes show up here as they are posted."
                />
              )}
              {[...groupBy(items, (tape) => tape.date)].map(([date, tapes]) => (
                <Section key={date} title={formatRelativeDate(date, today)}>
                  <CardList>
                    {tapes.map((tape) => (
                      <TapeRow key={tape.id} tape={tape} />
                    ))}
                  </CardList>
                </Section>
              ))}
              {nextCursor !== null && (
                <Button
                  variant="secondary"
                  icon={Archive}
                  label="Older tapes"
                  onPress={() =>
                    navigation.navigate('Archive', { type: 'tape', endDate: nextCursor })
                  }
                />
              )}
            </>
          )}
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}
