import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';

import type { Board, Job } from 'src/api/generated';
import { CardSegment } from 'src/components/Card';
import { ListContent } from 'src/components/ScrollContent';
import { SectionHeader } from 'src/components/SectionHeader';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';
import { formatCount } from 'src/utils/text';

import { groupJobsByTerminal } from '../boardSummary';
import { JobRow, RemovedJobRow } from './JobRow';

type BoardItem =
  | { type: 'terminal'; key: string; terminalId: string; headcount: number }
  | { type: 'job'; key: string; job: Job; isRemoved: boolean; isFirst: boolean; isLast: boolean };

function listBoardItems(board: Board): BoardItem[] {
  return groupJobsByTerminal(board).flatMap(({ terminalId, headcount, rows }): BoardItem[] => [
    { type: 'terminal', key: terminalId, terminalId, headcount },
    ...rows.map((row, index) => ({
      ...row,
      type: 'job' as const,
      key: row.job.id,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ]);
}

interface BoardListProps {
  board: Board | null | undefined;
  header: ReactElement;
  onRefresh: () => unknown;
}

/** A board's jobs by terminal, under `header`. */
export function BoardList({ board, header, onRefresh }: BoardListProps): ReactNode {
  const { terminalsById } = useAppSelector(selectPayTables);
  const items = useMemo(() => (board ? listBoardItems(board) : []), [board]);

  const renderItem = useCallback(
    ({ item }: { item: BoardItem }) => {
      if (item.type === 'terminal') {
        const terminal = terminalsById.get(item.terminalId);
        return (
          <SectionHeader
            title={terminal?.name ?? item.terminalId}
            dotColor={terminal?.color}
            detail={formatCount(item.headcount, 'job')}
          />
        );
      }
      return (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          {item.isRemoved || !board ? (
            <RemovedJobRow job={item.job} />
          ) : (
            <JobRow board={board} job={item.job} />
          )}
        </CardSegment>
      );
    },
    [board, terminalsById],
  );

  return (
    <ListContent
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      onRefresh={onRefresh}
    />
  );
}
