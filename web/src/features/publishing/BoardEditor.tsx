import { CircleAlert, RotateCcw, Send } from 'lucide-react';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { flushSync } from 'react-dom';

import {
  type BoardPublication,
  useGetReferenceDataQuery,
  usePublishBoardTableMutation,
} from 'src/api/generated';
import { BOARD_KIND_LABELS } from 'src/features/dispatch/boardSummary';
import { useDebouncedValue } from 'src/hooks/useDebouncedValue';
import { sumBy } from 'src/utils/collections';
import { isPlainDate } from 'src/utils/plainDate';
import { formatCount, joinDetails } from 'src/utils/text';
import { Banner, ErrorBanner } from 'web/components/Banner';
import { Button } from 'web/components/Button';
import { DiscardDialog, LeavePrompt } from 'web/components/ConfirmDialog';
import { EmptyState } from 'web/components/EmptyState';
import { Checkbox } from 'web/components/forms/Field';
import { createOptions, SegmentedControl } from 'web/components/SegmentedControl';
import { type BoardIdentity, formatIdentity } from 'web/features/dispatch/boardIdentity';
import { BoardJobs, BoardTotalsBar } from 'web/features/dispatch/BoardJobs';
import { useAsyncAction } from 'web/hooks/useAsyncAction';
import { useAsyncResult } from 'web/hooks/useAsyncResult';

import { BoardChanges } from './BoardChanges';
import { BoardGrid, type GridIssue } from './BoardGrid';
import { type BoardDraft, type BoardRow, createBoardCsv, groupIssuesByRowId } from './boardRows';

const VIEW_LABELS = { rows: 'Rows', preview: 'What workers see', changes: 'What changed' };

interface BoardCheck {
  /** Undefined while the rows are being checked, or if the check failed. */
  current?: BoardPublication;
  /** The last check's result, which stays on screen during the next one. */
  latest?: BoardPublication;
  issuesByRowId: Map<string | undefined, GridIssue[]>;
  error: unknown;
  retry: () => void;
}

/** Sends the rows as a dry run whenever the typing pauses. */
function useBoardCheck(identity: BoardIdentity, rows: BoardRow[]): BoardCheck {
  const [publishBoardTable] = usePublishBoardTableMutation();
  // Refetched when a terminal or job code changes, on reconnecting and on signing in again.
  const { fulfilledTimeStamp: referenceDataFetchedAt } = useGetReferenceDataQuery();
  const checkedRows = useDebouncedValue(rows);

  const { data, error, isPending, retry } = useAsyncResult(
    useCallback(async () => {
      const body = new Blob([createBoardCsv(checkedRows)]);
      const publication = await publishBoardTable({ ...identity, dryRun: true, body }).unwrap();
      const { errors, warnings } = publication.report;
      const issuesByRowId = groupIssuesByRowId<GridIssue>(checkedRows, [
        ...errors.map((issue) => ({ ...issue, tone: 'danger' as const })),
        ...warnings.map((issue) => ({ ...issue, tone: 'warning' as const })),
      ]);
      return { publication, issuesByRowId };
    }, [identity, checkedRows, publishBoardTable]),
    referenceDataFetchedAt,
  );

  return {
    current: isPending || checkedRows !== rows ? undefined : data?.publication,
    latest: data?.publication,
    issuesByRowId: useMemo(() => data?.issuesByRowId ?? new Map(), [data]),
    error,
    retry,
  };
}

function describeCheck({ current, error }: BoardCheck): string {
  if (!current) return error ? 'Not checked' : 'Checking…';
  const { board, report, isUnchanged } = current;
  if (!board) return `${formatCount(report.errorCount, 'error')} to fix`;
  if (isUnchanged) return 'Already published';
  return joinDetails(
    formatCount(
      sumBy(board.jobs, (job) => job.headcount),
      'job',
    ),
    formatCount(board.jobs.length, 'line'),
    report.warningCount > 0 && formatCount(report.warningCount, 'warning'),
  );
}

interface BoardEditorProps {
  identity: BoardIdentity;
  draft: BoardDraft;
  onDiscard: () => void;
  onPublished: (publication: BoardPublication) => void;
}

export function BoardEditor(props: BoardEditorProps): ReactNode {
  const { identity, draft, onDiscard, onPublished } = props;
  const [rows, setRows] = useState(draft.rows);
  const [view, setView] = useState<keyof typeof VIEW_LABELS>('rows');
  const [sendPush, setSendPush] = useState(true);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [publishBoardTable] = usePublishBoardTableMutation();
  const publishing = useAsyncAction();
  const check = useBoardCheck(identity, rows);
  const { current, latest } = check;
  const isPushPossible = latest?.board ? latest.sendsPush : true;
  const warnings = [
    ...draft.warnings,
    ...(check.issuesByRowId.get(undefined) ?? []).map(({ message }) => message),
  ];

  async function publishBoard(): Promise<void> {
    const body = new Blob([createBoardCsv(rows)]);
    onPublished(await publishBoardTable({ ...identity, sendPush, body }).unwrap());
  }

  function focusFirstError(): void {
    flushSync(() => setView('rows'));
    document.querySelector<HTMLElement>('.board-grid [aria-invalid=true]')?.focus();
  }

  return (
    <>
      <div className="row spread">
        <SegmentedControl
          label="View"
          options={createOptions(VIEW_LABELS)}
          value={view}
          onChange={setView}
        />
        <Button icon={RotateCcw} onClick={() => setIsConfirmingDiscard(true)}>
          Start over
        </Button>
      </div>
      {warnings.map((message) => (
        <Banner key={message} tone="warning">
          {message}
        </Banner>
      ))}
      {view === 'rows' ? (
        <BoardGrid rows={rows} issuesByRowId={check.issuesByRowId} updateRows={setRows} />
      ) : (
        <BoardPreview view={view} publication={latest} />
      )}
      <div className="card action-bar">
        <div role="status">
          <strong>{describeCheck(check)}</strong>
          {isPlainDate(identity.date) && (
            <span className="caption">{formatIdentity(identity, 'board')}</span>
          )}
        </div>
        {current && !current.board && (
          <Button variant="danger" icon={CircleAlert} onClick={focusFirstError}>
            Go to the first error
          </Button>
        )}
        <Checkbox
          label="Notify phones"
          disabled={!isPushPossible}
          checked={sendPush && isPushPossible}
          onChange={(event) => setSendPush(event.target.checked)}
        />
        <Button
          variant="primary"
          icon={Send}
          disabled={!current?.board || current.isUnchanged}
          isWorking={publishing.isWorking}
          onClick={() => publishing.runAction(publishBoard)}
        >
          Publish {BOARD_KIND_LABELS[identity.kind].toLowerCase()} board
        </Button>
        <ErrorBanner error={check.error} onRetry={check.retry} />
        <ErrorBanner error={publishing.error} />
      </div>
      <LeavePrompt />
      {isConfirmingDiscard && (
        <DiscardDialog onConfirm={onDiscard} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}

interface BoardPreviewProps {
  view: 'preview' | 'changes';
  publication: BoardPublication | undefined;
}

function BoardPreview({ view, publication }: BoardPreviewProps): ReactNode {
  if (!publication?.board) {
    const message = 'The preview appears once every row passes the check.';
    return <EmptyState icon={CircleAlert} title="No preview yet" message={message} />;
  }
  if (view === 'changes') return <BoardChanges publication={publication} />;

  return (
    <div className="split">
      <div className="card summary-card sticky-panel">
        <strong>{formatIdentity(publication.board, 'board')}</strong>
        <BoardTotalsBar board={publication.board} />
      </div>
      <BoardJobs board={publication.board} />
    </div>
  );
}
