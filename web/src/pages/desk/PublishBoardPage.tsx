import { type ReactNode, useState } from 'react';
import { useNavigate } from 'react-router';

import {
  type BoardPublication,
  type BoardVersion,
  useListRecentBoardsQuery,
} from 'src/api/generated';
import { Page } from 'web/components/Page';
import { QueryBoundary } from 'web/components/QueryBoundary';
import { useToast } from 'web/components/Toast';
import { useAccount } from 'web/features/auth/account';
import { formatIdentity, suggestIdentity } from 'web/features/dispatch/boardIdentity';
import { IdentityFields } from 'web/features/dispatch/IdentityFields';
import { BoardEditor } from 'web/features/publishing/BoardEditor';
import { type BoardDraft, BoardSource } from 'web/features/publishing/BoardSource';

export function PublishBoardPage(): ReactNode {
  const versionsQuery = useListRecentBoardsQuery();

  return (
    <Page title="Publish a board" parent={{ label: 'Boards', path: '/desk/boards' }}>
      <QueryBoundary query={versionsQuery}>
        {(versions) => <Publisher currentVersions={versions.filter((item) => item.isCurrent)} />}
      </QueryBoundary>
    </Page>
  );
}

function Publisher({ currentVersions }: { currentVersions: BoardVersion[] }): ReactNode {
  const navigate = useNavigate();
  const showToast = useToast();
  const { dispatchSchedule } = useAccount().referenceData;
  const [identity, setIdentity] = useState(() =>
    suggestIdentity(dispatchSchedule, currentVersions, Date.now()),
  );
  const [draft, setDraft] = useState<BoardDraft>();

  function finishPublishing({ sendsPush }: BoardPublication): void {
    const pushText = sendsPush ? 'Phones are being notified.' : 'No push was sent.';
    showToast(`Published: ${formatIdentity(identity, 'board')}. ${pushText}`);
    void navigate('/desk/boards');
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
