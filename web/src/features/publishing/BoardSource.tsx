import { ArrowRight, Copy, Table } from 'lucide-react';
import { type ClipboardEvent, type ReactNode, useState } from 'react';

import {
  api,
  type BoardTablePublication,
  type BoardVersion,
  usePublishBoardTableMutation,
} from 'src/api/generated';
import { formatCount } from 'src/utils/text';
import { ErrorBanner } from 'web/components/Banner';
import { Button } from 'web/components/Button';
import { LeavePrompt } from 'web/components/ConfirmDialog';
import { FilePicker } from 'web/components/FilePicker';
import { Field } from 'web/components/forms/Field';
import { ListRow } from 'web/components/ListRow';
import { Section } from 'web/components/Page';
import { useAccount } from 'web/features/auth/account';
import { type BoardIdentity, formatIdentity } from 'web/features/dispatch/boardIdentity';
import { TABLE_FILE_TYPES, TemplateButton } from 'web/features/uploads/TemplateButton';
import { useAppDispatch } from 'web/hooks/redux';
import { useAsyncAction } from 'web/hooks/useAsyncAction';

import { type BoardDraft, convertBoardToDraft, createBoardCsv, createBoardRow } from './boardRows';

const PREVIOUS_BOARD_COUNT = 4;

interface BoardSourceProps {
  identity: BoardIdentity;
  currentVersions: BoardVersion[];
  onLoad: (draft: BoardDraft) => void;
}

function listBoardWarnings({ report }: BoardTablePublication): string[] {
  return report.warnings.filter(({ line }) => line === null).map(({ message }) => message);
}

export function BoardSource({ identity, currentVersions, onLoad }: BoardSourceProps): ReactNode {
  const dispatch = useAppDispatch();
  const { tables } = useAccount();
  const [publishBoardTable] = usePublishBoardTableMutation();
  const { isWorking, error, runAction } = useAsyncAction();
  const [text, setText] = useState('');
  const previousVersions = currentVersions
    .filter(({ session }) => session === identity.session)
    .slice(0, PREVIOUS_BOARD_COUNT);

  const checkTable = (body: Blob): Promise<BoardTablePublication> =>
    publishBoardTable({ ...identity, dryRun: true, body }).unwrap();

  const loadTable = (body: Blob): Promise<void> =>
    runAction(async () => {
      const sourceCheck = await checkTable(body);
      const rows = sourceCheck.rows.map(createBoardRow);
      // A warning that the rows alone do not raise is about the file, such as a skipped sheet.
      const rowWarnings = listBoardWarnings(await checkTable(new Blob([createBoardCsv(rows)])));
      const warnings = listBoardWarnings(sourceCheck).filter((text) => !rowWarnings.includes(text));
      onLoad({ rows, warnings });
    });

  const loadPreviousBoard = (boardId: string): Promise<void> =>
    runAction(async () => {
      const request = api.endpoints.getBoard.initiate({ boardId }, { subscribe: false });
      onLoad(convertBoardToDraft(tables, await dispatch(request).unwrap()));
    });

  function loadPastedText({ clipboardData }: ClipboardEvent): void {
    if (text === '') void loadTable(new Blob([clipboardData.getData('text/plain')]));
  }

  return (
    <>
      <ErrorBanner error={error} />
      <div className="split panel-last">
        <div className="stack">
          <Field
            label="Paste from a spreadsheet"
            hint="Include the header row. It needs terminal, job, headcount and start, in any order; ship, hours, OT and note are optional."
          >
            {(controlProps) => (
              <textarea
                {...controlProps}
                className="control paste-area"
                placeholder={'Terminal\tShip\tJob\tHeadcount\tStart'}
                autoFocus
                spellCheck={false}
                value={text}
                onChange={(event) => setText(event.target.value)}
                onPaste={loadPastedText}
              />
            )}
          </Field>
          <div className="row">
            <Button
              variant="primary"
              icon={ArrowRight}
              disabled={text.trim() === ''}
              isWorking={isWorking}
              onClick={() => loadTable(new Blob([text]))}
            >
              Check the rows
            </Button>
            <Button icon={Table} onClick={() => onLoad({ rows: [createBoardRow()], warnings: [] })}>
              Type it in
            </Button>
            <TemplateButton name="board" />
          </div>
        </div>
        <div className="stack">
          <Section title="Or upload a file">
            <FilePicker
              label="Choose or drop a board file"
              hint="CSV or Excel, up to 10 MB"
              accept={TABLE_FILE_TYPES}
              onChange={loadTable}
            />
          </Section>
          {previousVersions.length > 0 && (
            <Section title="Or copy a previous board">
              <div className="card list">
                {previousVersions.map((version) => (
                  <ListRow
                    key={version.id}
                    tile={<Copy size={18} />}
                    title={formatIdentity(version, 'board')}
                    subtitle={formatCount(version.headcount, 'job')}
                    onClick={() => loadPreviousBoard(version.id)}
                  />
                ))}
              </div>
            </Section>
          )}
        </div>
      </div>
      {text !== '' && <LeavePrompt />}
    </>
  );
}
