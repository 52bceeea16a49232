import type { ReactNode } from 'react';

import type { Board } from 'src/api/generated';
import { BOARD_KIND_LABELS } from 'src/features/dispatch/boardSummary';
import {
  findDispatchTime,
  findNextDispatch,
  formatCountdown,
} from 'src/features/dispatch/dispatchSchedule';
import { selectIsRealtimeConnected } from 'src/features/realtime/realtimeSlice';
import { formatClockTime, formatPortDateTime } from 'src/utils/portTime';
import { joinDetails } from 'src/utils/text';
import { Pill } from 'web/components/Pill';
import { SummaryCard } from 'web/components/SummaryCard';
import { useAccount } from 'web/features/auth/account';
import { useAppSelector } from 'web/hooks/redux';
import { useNow } from 'web/hooks/useNow';

import { BoardTotalsBar } from './BoardJobs';

interface CountdownCardProps {
  board: Board | null | undefined;
  knownBoards: Board[];
}

export function CountdownCard({ board, knownBoards }: CountdownCardProps): ReactNode {
  const { dispatchSchedule } = useAccount().referenceData;
  const isLive = useAppSelector(selectIsRealtimeConnected);
  const nowMs = useNow(1_000);
  const nextDispatch = findNextDispatch(dispatchSchedule, knownBoards, nowMs);
  const dispatchTime = board && findDispatchTime(dispatchSchedule, board.session, board.date);

  return (
    <SummaryCard
      label={joinDetails(
        'Next dispatch',
        nextDispatch && `${nextDispatch.session}, ${formatClockTime(nextDispatch.time)}`,
      )}
      badge={
        isLive && (
          <Pill tone="success" hasDot>
            Live
          </Pill>
        )
      }
      figure={
        nextDispatch ? (
          <span role="timer">{formatCountdown(nextDispatch.instantMs - nowMs)}</span>
        ) : (
          <span className="value muted">Times not posted yet</span>
        )
      }
      caption={
        board &&
        joinDetails(
          `${BOARD_KIND_LABELS[board.kind]} board, posted ${formatPortDateTime(board.publishedAt, nowMs)}`,
          dispatchTime && `dispatch ${formatClockTime(dispatchTime)}`,
        )
      }
    >
      {board && <BoardTotalsBar board={board} />}
    </SummaryCard>
  );
}
