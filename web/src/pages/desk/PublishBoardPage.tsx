import { type ReactNode, useState } from 'react';
import { flushSync } from 'react-dom';
import { useNavigate, useParams } from 'react-router';

import {
  type Board,
  type BoardPublication,
  type BoardVersion,
  useGetBoardQuery,
  useListRecentBoardsQuery,
} from 'src/api/generated';
import { Page } from 'web/components/Page';
import { QueryBoundary } from 'web/components/QueryBoundary';
import { useToast } from 'web/components/Toast';
import { useAccount } from 'web/features/auth/account';
import { formatIdentity, getIdentity, suggestIdentity } from 'web/features/dispatch/boardIdentity';
import { IdentityFields } from 'web/features/dispatch/IdentityFields';
import { BoardEditor } from 'web/features/publishing/BoardEditor';
import { convertBoardToDraft } from 'web/features/publishing/boardRows';
import { BoardSource } from 'web/features/publishing/BoardSource';

const PARENT_PAGE = { label: 'Boards', path: '/desk/boards' };

export function PublishBoardPage(): ReactNode {
  const versionsQuery = useListRecentBoardsQuery();

  return (
    <Page title="Publish a board" parent={PARENT_PAGE}>
      <QueryBoundary query={versionsQuery}>
        {(versions) => <Publisher currentVersions={versions.filter((item) => item.isCurrent)} />}
      </QueryBoundary>
    </Page>
  );
}

export function CorrectBoardPage(): ReactNode {
  const { boardId = '' } = useParams();
  const boardQuery = useGetBoardQuery({ boardId });

  return (
    <Page title="Correct a board" parent={PARENT_PAGE}>
      <QueryBoundary query={boardQuery}>
        {(board) => <Publisher key={board.id} correctedBoard={board} />}
      </QueryBoundary>
    </Page>
  );
}

interface PublisherProps {
  currentVersions?: BoardVersion[];
  /** Supplies the initial date, session, kind and rows. */
  correctedBoard?: Board;
}

function describePushResult({ isUnchanged, sendsPush }: BoardPublication): string {
  // A retry after a lost response finds the board that the first attempt published.
  if (isUnchanged) return 'It had already gone out.';
  return sendsPush ? 'Phones are being notified.' : 'No push was sent.';
}

function Publisher({ currentVersions = [], correctedBoard }: PublisherProps): ReactNode {
  const navigate = useNavigate();
  const showToast = useToast();
  const { referenceData, tables } = useAccount();
  const [identity, setIdentity] = useState(() =>
    correctedBoard
      ? getIdentity(correctedBoard)
      : suggestIdentity(referenceData.dispatchSchedule, currentVersions, Date.now()),
  );
  const [draft, setDraft] = useState(
    () => correctedBoard && convertBoardToDraft(tables, correctedBoard),
  );

  function finishPublishing(publication: BoardPublication): void {
    // Removes the leave prompt before navigating.
    flushSync(() => setDraft(undefined));
    showToast(
      `Published: ${formatIdentity(identity, 'board')}. ${describePushResult(publication)}`,
    );
    void navigate(PARENT_PAGE.path);
  }

  return (
    <>
      <IdentityFields identity={identity} onChange={setIdentity} />
      {draft ? (
        <BoardEditor
          identity={identity}
          draft={draft}
          onDiscard={() => setDraft(undefined)}
          onPublished={finishPublishing}
        />
      ) : (
        <BoardSource identity={identity} currentVersions={currentVersions} onLoad={setDraft} />
      )}
    </>
  );
}
