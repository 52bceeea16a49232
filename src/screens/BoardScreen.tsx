import type { ReactNode } from 'react';

import { api } from 'src/api/generated';
import { Card } from 'src/components/Card';
import { Pill } from 'src/components/Pill';
import { QueryBoundary, StaleBanner } from 'src/components/QueryBoundary';
import { Screen } from 'src/components/Screen';
import { Skeleton } from 'src/components/Skeleton';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { BOARD_KIND_LABELS } from 'src/features/dispatch/boardSummary';
import { BoardList } from 'src/features/dispatch/components/BoardList';
import { BoardTotalsBar } from 'src/features/dispatch/components/BoardTotalsBar';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import type { RootScreenProps } from 'src/navigation/routes';
import { formatDateWithYear, formatWeekday } from 'src/utils/plainDate';
import { formatPortDateTime } from 'src/utils/portTime';

/** One board by id, as opened from a push or from the archive. */
export function BoardScreen({ route }: RootScreenProps<'Board'>): ReactNode {
  const query = useCachedQuery(api.endpoints.getBoard, { boardId: route.params.boardId });
  const session = query.currentData?.session;

  const header = (
    <Column gap="md">
      <StaleBanner query={query} subject="Board" />
      <QueryBoundary query={query} skeleton={<Skeleton hasSummary />}>
        {(board) => (
          <Card>
            <Row gap="sm" align="flex-start">
              <Column fill>
                <Text variant="title">
                  {formatWeekday(board.date)}, {formatDateWithYear(board.date)}
                </Text>
                <Text variant="caption" color="textMuted">
                  Posted {formatPortDateTime(board.publishedAt)}
                </Text>
              </Column>
              <Pill tone="accent" label={BOARD_KIND_LABELS[board.kind]} />
            </Row>
            <BoardTotalsBar board={board} />
          </Card>
        )}
      </QueryBoundary>
    </Column>
  );

  return (
    <Screen title={session ? `${session} board` : 'Board'}>
      <BoardList board={query.currentData} header={header} onRefresh={query.refetch} />
    </Screen>
  );
}
