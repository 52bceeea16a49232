import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { type LiftListMatches, useSearchLiftListMutation } from 'src/api/generated';
import { CardList } from 'src/components/Card';
import { EmptyState } from 'src/components/EmptyState';
import { ListRow } from 'src/components/ListRow';
import { Pill } from 'src/components/Pill';
import { Section } from 'src/components/SectionHeader';
import { Text } from 'src/components/Text';
import { Tile } from 'src/components/Tile';
import { formatWorkerClass } from 'src/features/profile/workerClass';
import { getWorkNumberError } from 'src/features/profile/workNumber';
import { formatPortDateTime } from 'src/utils/portTime';
import { formatCount, joinDetails } from 'src/utils/text';

import { Lookup } from './Lookup';

/** A longer status goes in the subtitle, where it can wrap. */
const MAX_PILL_LENGTH = 12;

function getQueryError(text: string): string | undefined {
  if (/^\d+$/.test(text)) return getWorkNumberError(text);
  return text.length < 2 ? 'Type a work number, or at least 2 letters of a last name.' : undefined;
}

export function LiftListPane(): ReactNode {
  const [searchLiftList, result] = useSearchLiftListMutation();

  return (
    <Lookup
      inputProps={{
        'aria-label': 'Number or last name',
        placeholder: 'Name or number',
        maxLength: 100,
      }}
      introduction={{
        icon: ListChecks,
        title: 'Check the lift list',
        message: 'Find anyone’s class and status by work number or last name.',
      }}
      getInputError={getQueryError}
      onSearch={(query) => void searchLiftList({ liftListSearch: { query } })}
      result={result}
    >
      {(matches, query) => <LiftEntries matches={matches} query={query} />}
    </Lookup>
  );
}

function LiftEntries({ matches, query }: { matches: LiftListMatches; query: string }): ReactNode {
  const { entries, hasMore, updatedAt } = matches;
  if (updatedAt === null) {
    return (
      <EmptyState
        icon={ListChecks}
        title="Not posted yet"
        message="No lift list has been posted. Check back later."
      />
    );
  }
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="Not on the lift list"
        message={`No one matches “${query}” as of ${formatPortDateTime(updatedAt)}. Check the number or the spelling.`}
      />
    );
  }

  return (
    <Section
      title={`${hasMore ? 'First ' : ''}${formatCount(entries.length, 'match', 'matches')}`}
      detail={`Updated ${formatPortDateTime(updatedAt)}`}
    >
      <CardList>
        {entries.map(({ workNumber, lastName, workerClass, status }) => {
          const isShortStatus = status.length <= MAX_PILL_LENGTH;
          const className = formatWorkerClass(workerClass);
          return (
            <ListRow
              key={workNumber}
              leading={
                <Tile>
                  <Text variant="row" aria-hidden>
                    {workerClass[0]}
                  </Text>
                </Tile>
              }
              title={lastName}
              titleBadge={isShortStatus && <Pill label={status} />}
              subtitle={joinDetails(workNumber, className, !isShortStatus && status)}
            />
          );
        })}
      </CardList>
      {hasMore && (
        <Text variant="caption" color="textMuted" align="center">
          Type more of the name, or the work number, to find others.
        </Text>
      )}
    </Section>
  );
}
