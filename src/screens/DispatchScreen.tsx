import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from 'src/components/Banner';
import { EmptyState } from 'src/components/EmptyState';
import { QueryBoundary, StaleBanner } from 'src/components/QueryBoundary';
import { ShortcutRow } from 'src/components/ShortcutRow';
import { Column } from 'src/components/Stack';
import { BoardList } from 'src/features/dispatch/components/BoardList';
import { CountdownCard } from 'src/features/dispatch/components/CountdownCard';
import { SessionDateControls } from 'src/features/dispatch/components/SessionDateControls';
import { useDispatchBoard } from 'src/features/dispatch/useDispatchBoard';
import { useToday } from 'src/hooks/useNow';
import { spacing } from 'src/theme/tokens';
import { formatLongDate, type PlainDate } from 'src/utils/plainDate';

function describeMissingBoard(date: PlainDate, today: PlainDate): string {
  return date < today
    ? `Nothing was posted for ${formatLongDate(date)}. Try another day or session.`
    : `Nothing is posted for ${formatLongDate(date)}. A new board shows up here by itself.`;
}

export function DispatchScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { session, date, maxDate, query, currentBoards, selectSession, selectDate } =
    useDispatchBoard();
  const board = query.currentData;

  const header = (
    <Column gap="md">
      <SessionDateControls
        session={session}
        date={date}
        maxDate={maxDate}
        onChangeSession={selectSession}
        onChangeDate={selectDate}
      />
      {board && board.date < today && (
        <Banner
          tone="neutral"
          icon={CalendarClock}
          message={`This board is from ${formatLongDate(board.date)}.`}
        />
      )}
      <CountdownCard session={session} date={date} board={board} currentBoards={currentBoards} />
      <ShortcutRow
        shortcuts={[
          { label: 'Tapes', icon: AudioLines, onPress: () => navigation.navigate('Tapes') },
          {
            label: 'Summary',
            icon: ChartColumn,
            onPress: () => navigation.navigate('Summary', { date, session }),
          },
          { label: 'Archive', icon: Archive, onPress: () => navigation.navigate('Archive') },
        ]}
      />
      <QueryBoundary query={query}>
        {(loadedBoard) =>
          !loadedBoard?.jobs.length && (
            <EmptyState
              icon={ClipboardList}
              title={loadedBoard ? 'No work on this board' : `No ${session.toLowerCase()} board`}
              message={
                loadedBoard
                  ? 'The board was posted with no jobs. Try the other session.'
                  : describeMissingBoard(date, today)
              }
            />
          )
        }
      </QueryBoundary>
    </Column>
  );

  return (
    <>
      {/* Outside the list, so that a worker who has scrolled down still sees the board's age. */}
      <StaleBanner query={query} subject="Board" style={styles.staleBanner} />
      <BoardList board={board} header={header} onRefresh={query.refetch} />
    </>
  );
}

const styles = StyleSheet.create({
  staleBanner: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
