import { type ReactNode, useMemo } from 'react';

import type { Board, DispatchSession } from 'src/api/generated';
import { Pill } from 'src/components/Pill';
import { SummaryCard } from 'src/components/SummaryCard';
import { Text } from 'src/components/Text';
import { selectIsRealtimeConnected } from 'src/features/realtime/realtimeSlice';
import { selectReferenceData } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';
import { useNow } from 'src/hooks/useNow';
import type { PlainDate } from 'src/utils/plainDate';
import { formatClockTime, formatPortDateTime } from 'src/utils/portTime';
import { joinDetails } from 'src/utils/text';

import { BOARD_KIND_LABELS } from '../boardSummary';
import { findDispatchTime, findNextDispatch, formatCountdown } from '../dispatchSchedule';
import { BoardTotalsBar } from './BoardTotalsBar';

interface CountdownCardProps {
  session: DispatchSession;
  date: PlainDate;
  board: Board | null | undefined;
  currentBoards: Board[];
}

export function CountdownCard({
  session,
  date,
  board,
  currentBoards,
}: CountdownCardProps): ReactNode {
  const { dispatchSchedule } = useAppSelector(selectReferenceData);
  const isLive = useAppSelector(selectIsRealtimeConnected);
  // Dispatch times are whole minutes, so the target can only pass on this tick.
  const nowMs = useNow(60_000);
  const nextDispatch = useMemo(
    () => findNextDispatch(dispatchSchedule, currentBoards, nowMs),
    [dispatchSchedule, currentBoards, nowMs],
  );
  const dispatchTime = findDispatchTime(dispatchSchedule, session, date);

  return (
    <SummaryCard
      label={joinDetails(
        'Next dispatch',
        nextDispatch && `${nextDispatch.session}, ${formatClockTime(nextDispatch.time)}`,
      )}
      badge={isLive && <Pill label="Live" tone="success" hasDot />}
      figure={
        nextDispatch ? (
          <Countdown targetMs={nextDispatch.instantMs} />
        ) : (
          <Text variant="value" color="textMuted">
            Times not posted yet
          </Text>
        )
      }
      caption={joinDetails(
        board &&
          `${BOARD_KIND_LABELS[board.kind]} board, posted ${formatPortDateTime(board.publishedAt, nowMs)}`,
        dispatchTime && `${session} dispatch ${formatClockTime(dispatchTime)}`,
      )}
    >
      {board && <BoardTotalsBar board={board} />}
    </SummaryCard>
  );
}

/** The only component that renders each second. */
function Countdown({ targetMs }: { targetMs: number }): ReactNode {
  const nowMs = useNow(1_000);

  return (
    <Text role="timer" variant="figure" numberOfLines={1} adjustsFontSizeToFit>
      {formatCountdown(targetMs - nowMs)}
    </Text>
  );
}
