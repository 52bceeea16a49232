import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactNode } from 'react';

import type { BoardTotals, DispatchSummary, PickTimes, ShipTotal } from 'src/api/generated';
import { Button } from 'src/components/Button';
import { Card, CardList } from 'src/components/Card';
import { EmptyState } from 'src/components/EmptyState';
import { ListRow } from 'src/components/ListRow';
import { Pill } from 'src/components/Pill';
import { Section } from 'src/components/SectionHeader';
import { SummaryBar, SummaryCard } from 'src/components/SummaryCard';
import { Text } from 'src/components/Text';
import { TintedIconTile } from 'src/components/Tile';
import { BOARD_KIND_LABELS } from 'src/features/dispatch/boardSummary';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';
import { formatDateWithYear, formatWeekday } from 'src/utils/plainDate';
import { formatClockTime } from 'src/utils/portTime';
import { formatShipName } from 'src/utils/shipName';
import { formatCount, formatInteger, formatSignedInteger, joinDetails } from 'src/utils/text';

import { TerminalChart } from './TerminalChart';

export function SummaryContent({ summary }: { summary: DispatchSummary }): ReactNode {
  const navigation = useNavigation();
  const { board, date, session, pickTimes } = summary;
  if (!board) {
    return (
      <>
        {hasPickTimes(pickTimes) && <PickTimesSection pickTimes={pickTimes} />}
        <EmptyState
          icon={ChartColumn}
          title={`No ${session.toLowerCase()} board`}
          message={`Nothing is posted for ${formatDateWithYear(date)}. Try another day or session.`}
        />
      </>
    );
  }

  return (
    <>
      <SummaryCard
        label={`Total jobs · ${formatWeekday(date)}, ${formatDateWithYear(date)}`}
        badge={<Pill tone="accent" label={BOARD_KIND_LABELS[board.kind]} />}
        figure={formatInteger(board.headcount)}
        caption={formatBoardCaption(board)}
      />
      <PickTimesSection pickTimes={pickTimes} />
      {board.terminals.length > 0 && (
        <Section title="Jobs by terminal">
          <TerminalChart totals={board.terminals} />
        </Section>
      )}
      {board.ships.length > 0 && (
        <Section title="Ships worked" detail={formatCount(board.ships.length, 'ship')}>
          <CardList>
            {board.ships.map((ship) => (
              <ShipRow key={ship.name} ship={ship} />
            ))}
          </CardList>
        </Section>
      )}
      <Button
        variant="secondary"
        icon={ClipboardList}
        label="Open this board"
        onPress={() => navigation.navigate('Board', { boardId: board.id })}
      />
    </>
  );
}

function formatBoardCaption({ ships, terminals, headcount, earlyHeadcount }: BoardTotals): string {
  return joinDetails(
    formatCount(ships.length, 'ship'),
    formatCount(terminals.length, 'terminal'),
    earlyHeadcount !== null && `${formatSignedInteger(headcount - earlyHeadcount)} since early`,
  );
}

function hasPickTimes({ aList, bList, cList }: PickTimes): boolean {
  return Boolean(aList ?? bList ?? cList);
}

function PickTimesSection({ pickTimes }: { pickTimes: PickTimes }): ReactNode {
  const times = { A: pickTimes.aList, B: pickTimes.bList, C: pickTimes.cList };
  const items = Object.entries(times).map(([listName, time]) => {
    const [value = '—', period] = time ? formatClockTime(time).split(' ') : [];
    return { value, label: period ? `${listName} list, ${period}` : `${listName} list` };
  });

  return (
    <Section title="Pick times">
      <Card>
        {hasPickTimes(pickTimes) ? (
          <SummaryBar items={items} />
        ) : (
          <Text color="textMuted">Not posted yet. They follow the dispatch.</Text>
        )}
      </Card>
    </Section>
  );
}

function ShipRow({ ship }: { ship: ShipTotal }): ReactNode {
  const { terminalsById } = useAppSelector(selectPayTables);
  const terminals = ship.terminalIds.map((terminalId) => terminalsById.get(terminalId));

  return (
    <ListRow
      leading={<TintedIconTile icon={Ship} tint={terminals[0]?.color} />}
      title={formatShipName(ship.name)}
      subtitle={joinDetails(
        ...terminals.map((terminal) => terminal?.name),
        formatCount(ship.headcount, 'job'),
      )}
    />
  );
}
