import { type ReactNode, useState } from 'react';

import { formatInteger } from 'src/utils/text';

import { Stepper } from './Stepper';

export interface TableColumn<Row> {
  header: string;
  /** The cell's text, which a search also matches. */
  getText: (row: Row) => string | null | undefined;
  /** Replaces the text in the cell. */
  render?: (row: Row) => ReactNode;
  /** `number` aligns right, `long` wraps and is cut after two lines, `wrap` is never cut. */
  format?: 'number' | 'long' | 'wrap';
}

interface DataTableProps<Row> {
  label: string;
  /** The first column names the row. */
  columns: readonly TableColumn<Row>[];
  rows: readonly Row[];
  getKey?: (row: Row) => string | number;
  renderActions?: (row: Row) => ReactNode;
  pageSize?: number;
}

export function DataTable<Row>({
  label,
  columns,
  rows,
  getKey,
  renderActions,
  pageSize = 50,
}: DataTableProps<Row>): ReactNode {
  const [requestedStart, setRequestedStart] = useState(0);
  const startIndex = requestedStart < rows.length ? requestedStart : 0;
  const endIndex = Math.min(startIndex + pageSize, rows.length);

  return (
    <>
      <div className="card table-frame" role="region" aria-label={label} tabIndex={0}>
        <table className="data-table">
          <thead>
            <tr>
              {columns.map(({ header, format }) => (
                <th key={header} scope="col" data-format={format}>
                  {header}
                </th>
              ))}
              {renderActions && (
                <th scope="col">
                  <span className="visually-hidden">Actions</span>
                </th>
              )}
            </tr>
          </thead>
          <tbody>
            {rows.slice(startIndex, endIndex).map((row, index) => (
              <tr key={getKey?.(row) ?? index}>
                {columns.map(({ header, format, getText, render }) => (
                  <td key={header} data-header={header} data-format={format}>
                    <div>{render ? render(row) : getText(row) || '—'}</div>
                  </td>
                ))}
                {renderActions && (
                  <td className="table-actions">
                    <div>{renderActions(row)}</div>
                  </td>
                )}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
      {rows.length > pageSize && (
        <div className="row end">
          <Stepper
            label={`${formatInteger(startIndex + 1)}–${formatInteger(endIndex)} of ${formatInteger(rows.length)}`}
            unit="rows"
            onPrevious={startIndex > 0 ? () => setRequestedStart(startIndex - pageSize) : undefined}
            onNext={endIndex < rows.length ? () => setRequestedStart(endIndex) : undefined}
          />
        </div>
      )}
    </>
  );
}
