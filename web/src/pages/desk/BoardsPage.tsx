import { ClipboardList, Eye, Send } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import {
  type BoardVersion,
  useGetBoardQuery,
  useListRecentBoardsQuery,
  useWithdrawBoardMutation,
} from 'src/api/generated';
import { formatPortDateTime } from 'src/utils/portTime';
import { formatInteger } from 'src/utils/text';
import { IconButton, LinkButton } from 'web/components/Button';
import { Dialog } from 'web/components/Dialog';
import { Page } from 'web/components/Page';
import { Pill } from 'web/components/Pill';
import { QueryBoundary } from 'web/components/QueryBoundary';
import { formatIdentity } from 'web/features/dispatch/boardIdentity';
import { BoardJobs } from 'web/features/dispatch/BoardJobs';
import { ResourceTable } from 'web/features/resources/ResourceTable';

const STATUS_TONES = { Current: 'success', Replaced: 'neutral', Withdrawn: 'warning' } as const;

function getStatus({ isCurrent, withdrawnAt }: BoardVersion): keyof typeof STATUS_TONES {
  if (withdrawnAt) return 'Withdrawn';
  return isCurrent ? 'Current' : 'Replaced';
}

const getName = (version: BoardVersion): string => formatIdentity(version, 'board');

export function BoardsPage(): ReactNode {
  const [withdrawBoard] = useWithdrawBoardMutation();
  const [viewedVersion, setViewedVersion] = useState<BoardVersion>();

  return (
    <Page
      title="Boards"
      description="The newest 100. Correcting a board publishes a new version in its place."
      actions={
        <LinkButton variant="primary" icon={Send} to="/desk/boards/new">
          Publish a board
        </LinkButton>
      }
    >
      <ResourceTable
        noun="board"
        icon={ClipboardList}
        emptyMessage="Publish the first one, and workers see it at once."
        query={useListRecentBoardsQuery()}
        selectRows={(versions) => versions}
        getKey={(version) => version.id}
        getName={getName}
        columns={[
          { header: 'Board', getText: getName },
          {
            header: 'Status',
            getText: getStatus,
            render: (row) => <Pill tone={STATUS_TONES[getStatus(row)]}>{getStatus(row)}</Pill>,
          },
          { header: 'Jobs', getText: (row) => formatInteger(row.headcount), format: 'number' },
          { header: 'Published', getText: (row) => formatPortDateTime(row.publishedAt) },
        ]}
        renderExtraActions={(version) => (
          <>
            {version.isCurrent && (
              <LinkButton
                variant="plain"
                to={version.id}
                aria-label={`Correct ${getName(version)}`}
              >
                Correct
              </LinkButton>
            )}
            {!version.withdrawnAt && (
              <IconButton
                icon={Eye}
                label={`View ${getName(version)}`}
                onClick={() => setViewedVersion(version)}
              />
            )}
          </>
        )}
        remove={{
          verb: 'Withdraw',
          consequence:
            'It leaves every phone at once. If it replaced an earlier version, that one comes back.',
          successMessage: 'Withdrew the board.',
          isAllowed: (version) => version.isCurrent,
          save: (version) => withdrawBoard({ boardId: version.id }),
        }}
      />
      {viewedVersion && (
        <Dialog title={getName(viewedVersion)} onClose={() => setViewedVersion(undefined)}>
          <PublishedBoard boardId={viewedVersion.id} />
        </Dialog>
      )}
    </Page>
  );
}

function PublishedBoard({ boardId }: { boardId: string }): ReactNode {
  const boardQuery = useGetBoardQuery({ boardId });
  return <QueryBoundary query={boardQuery}>{(board) => <BoardJobs board={board} />}</QueryBoundary>;
}
