import { Plus, X } from 'lucide-react';
import { type CSSProperties, type KeyboardEvent, memo, type ReactNode, useCallback } from 'react';

import type { LineIssue } from 'src/api/generated';
import { Button, IconButton } from 'web/components/Button';
import { useAccount } from 'web/features/auth/account';

import { BOARD_COLUMNS, type BoardCells, type BoardRow, createBoardRow } from './boardRows';

export interface GridIssue extends LineIssue {
  tone: 'danger' | 'warning';
}

interface BoardGridProps {
  rows: BoardRow[];
  issuesByRowId: ReadonlyMap<string | undefined, GridIssue[]>;
  updateRows: (update: (rows: BoardRow[]) => BoardRow[]) => void;
}

const GRID_STYLE = {
  '--cell-columns': BOARD_COLUMNS.map(({ width }) => (width ? `${width}px` : '1fr')).join(' '),
} as CSSProperties;

/** Enter moves down a column and Shift+Enter up, as in a spreadsheet. */
function moveFocus(event: KeyboardEvent<HTMLTableElement>): void {
  const { key, shiftKey, target, currentTarget } = event;
  if (key !== 'Enter' || !(target instanceof HTMLInputElement)) return;
  const inputs = [...currentTarget.querySelectorAll<HTMLInputElement>(`[name=${target.name}]`)];
  const nextInput = inputs[inputs.indexOf(target) + (shiftKey ? -1 : 1)];
  nextInput?.focus();
  nextInput?.select();
}

export function BoardGrid({ rows, issuesByRowId, updateRows }: BoardGridProps): ReactNode {
  const { terminals, jobCodes } = useAccount().referenceData;

  const changeCells = useCallback(
    (id: string, cells: BoardCells) =>
      updateRows((allRows) => allRows.map((row) => (row.id === id ? { id, cells } : row))),
    [updateRows],
  );
  const removeRow = useCallback(
    (id: string) => updateRows((allRows) => allRows.filter((row) => row.id !== id)),
    [updateRows],
  );

  function addRow(): void {
    const { terminal, ship, startTime } = rows.at(-1)?.cells ?? {};
    const newRow = createBoardRow({ terminal, ship, startTime });
    updateRows((allRows) => [...allRows, newRow]);
  }

  return (
    <>
      <div className="card table-frame">
        <table
          className="board-grid"
          style={GRID_STYLE}
          aria-label="Board rows"
          onKeyDown={moveFocus}
        >
          <thead>
            <tr>
              <th scope="col">
                <span className="visually-hidden">Row</span>
              </th>
              {BOARD_COLUMNS.map(({ key, label }) => (
                <th key={key} scope="col">
                  {label}
                </th>
              ))}
              <th scope="col">
                <span className="visually-hidden">Remove</span>
              </th>
            </tr>
          </thead>
          <tbody>
            {rows.map((row, index) => (
              <GridRow
                key={row.id}
                row={row}
                rowNumber={index + 1}
                issues={issuesByRowId.get(row.id)}
                onChange={changeCells}
                onRemove={removeRow}
              />
            ))}
          </tbody>
        </table>
      </div>
      <div className="row spread">
        <Button icon={Plus} onClick={addRow}>
          Add a row
        </Button>
        <span className="caption">Empty hours mean the job’s standard shift.</span>
      </div>
      <datalist id="terminal-suggestions">
        {terminals.map(({ id, shortName, name }) => (
          <option key={id} value={shortName} label={name} />
        ))}
      </datalist>
      <datalist id="jobCode-suggestions">
        {jobCodes.map(
          ({ code, title, isRetired }) =>
            !isRetired && <option key={code} value={code} label={title} />,
        )}
      </datalist>
    </>
  );
}

interface GridRowProps {
  row: BoardRow;
  rowNumber: number;
  issues?: GridIssue[];
  onChange: (id: string, cells: BoardCells) => void;
  onRemove: (id: string) => void;
}

const GridRow = memo(function GridRow({
  row: { id, cells },
  rowNumber,
  issues = [],
  onChange,
  onRemove,
}: GridRowProps): ReactNode {
  return (
    <>
      <tr>
        <th scope="row">{rowNumber}</th>
        {BOARD_COLUMNS.map(({ key, name, label }) => {
          const issueIndex = issues.findIndex(({ column }) => column === name);
          const tone = issues[issueIndex]?.tone;
          return (
            <td key={key}>
              <input
                name={key}
                aria-label={`${label}, row ${rowNumber}`}
                aria-invalid={tone === 'danger'}
                aria-describedby={tone && `${id}-${issueIndex}`}
                data-tone={tone}
                list={key === 'terminal' || key === 'jobCode' ? `${key}-suggestions` : undefined}
                autoComplete="off"
                spellCheck={key === 'note'}
                value={cells[key]}
                onChange={(event) => onChange(id, { ...cells, [key]: event.target.value })}
              />
            </td>
          );
        })}
        <td>
          <IconButton icon={X} label={`Remove row ${rowNumber}`} onClick={() => onRemove(id)} />
        </td>
      </tr>
      {issues.map(({ tone, column, message }, index) => (
        <tr key={index} data-tone={tone}>
          <td id={`${id}-${index}`} className="board-grid-issue" colSpan={BOARD_COLUMNS.length + 2}>
            <p>
              <strong>{BOARD_COLUMNS.find(({ name }) => name === column)?.label ?? 'Row'}:</strong>{' '}
              {message}
            </p>
          </td>
        </tr>
      ))}
    </>
  );
});
