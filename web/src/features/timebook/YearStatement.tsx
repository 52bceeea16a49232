import type { ReactNode } from 'react';

import { getJobTitle } from 'src/features/pay/payTables';
import {
  filterByDateRange,
  type PricedShift,
  type ShiftTotals,
  sumShifts,
} from 'src/features/timebook/pricedShifts';
import { groupBy } from 'src/utils/collections';
import { formatHours } from 'src/utils/hours';
import { INDEPENDENCE_STATEMENT } from 'src/utils/independence';
import { formatMoney } from 'src/utils/money';
import { formatDate, formatDateWithYear, formatMonth } from 'src/utils/plainDate';
import { formatShipName } from 'src/utils/shipName';
import { formatCount, formatInteger, joinDetails } from 'src/utils/text';
import { Logo } from 'web/components/Logo';
import { useAccount } from 'web/features/auth/account';
import { useToday } from 'web/hooks/useNow';

interface YearStatementProps {
  pricedShifts: PricedShift[];
  year: string;
}

export function YearStatement({ pricedShifts, year }: YearStatementProps): ReactNode {
  const today = useToday();
  const { profile, tables } = useAccount();
  const range = { start: `${year}-01-01`, end: `${year}-12-31` };
  const yearShifts = filterByDateRange(pricedShifts, range).toReversed();
  const totals = sumShifts(yearShifts);

  const sumGroups = (getName: (pricedShift: PricedShift) => string): StatementRow[] =>
    [...groupBy(yearShifts, getName)].map(([name, group]) => ({
      texts: [name, formatInteger(group.length)],
      totals: sumShifts(group),
    }));
  const shiftRows = yearShifts.map(({ shift, pay }) => ({
    texts: [
      formatDate(shift.date),
      joinDetails(
        shift.shiftType,
        getJobTitle(tables, shift.jobCode),
        tables.terminalsById.get(shift.terminalId ?? '')?.shortName,
        shift.vesselName && formatShipName(shift.vesselName),
      ),
    ],
    totals: sumShifts([{ shift, pay }]),
  }));

  return (
    <article className="card stack statement">
      <header className="row">
        <div className="grow">
          <h2>Timebook statement, {year}</h2>
          <p className="caption">
            {joinDetails(
              profile.email,
              profile.workNumber && `Work number ${profile.workNumber}`,
              `Prepared ${formatDateWithYear(today)}`,
            )}
          </p>
        </div>
        <Logo size={40} />
      </header>
      <div>
        <div className="figure">{formatMoney(totals.grossCents)}</div>
        <p className="muted">
          Estimated gross for {formatCount(totals.shiftCount, 'shift')} and{' '}
          {formatHours(totals.minutes + totals.otMinutes)} hours, overtime included.
          {totals.unratedShiftCount > 0 &&
            ` It leaves out the pay of ${formatCount(totals.unratedShiftCount, 'shift')} with no rate.`}
        </p>
      </div>
      {yearShifts.length > 0 && (
        <>
          <StatementTable
            headers={['Month', 'Shifts']}
            rows={sumGroups(({ shift }) => formatMonth(shift.date))}
            totals={totals}
          />
          <StatementTable
            headers={['Job', 'Shifts']}
            rows={sumGroups(({ shift }) => getJobTitle(tables, shift.jobCode)).sort(
              (first, second) => second.totals.grossCents - first.totals.grossCents,
            )}
            totals={totals}
          />
          <StatementTable headers={['Date', 'Shift']} rows={shiftRows} totals={totals} />
        </>
      )}
      <p className="caption">
        The worker’s own record, by the date worked. Pay is an estimate before taxes, and this is
        not a pay stub or a tax form. {INDEPENDENCE_STATEMENT}
      </p>
    </article>
  );
}

interface StatementRow {
  texts: string[];
  totals: ShiftTotals;
}

interface StatementTableProps {
  headers: string[];
  rows: StatementRow[];
  totals: ShiftTotals;
}

function StatementTable({ headers, rows, totals }: StatementTableProps): ReactNode {
  return (
    <div className="statement-table" role="region" aria-label={`By ${headers[0]}`} tabIndex={0}>
      <table>
        <thead>
          <tr>
            {headers.map((header) => (
              <th key={header} scope="col">
                {header}
              </th>
            ))}
            {['Hours', 'OT', 'Gross'].map((header) => (
              <th key={header} scope="col" data-format="number">
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <StatementLine key={index} {...row} />
          ))}
        </tbody>
        <tfoot>
          <StatementLine texts={['Total', formatInteger(totals.shiftCount)]} totals={totals} />
        </tfoot>
      </table>
    </div>
  );
}

function StatementLine({ texts: [name, detail], totals }: StatementRow): ReactNode {
  const isUnrated = totals.unratedShiftCount === totals.shiftCount;

  return (
    <tr>
      <td>{name}</td>
      <td data-format="wrap">{detail}</td>
      <td data-format="number">{formatHours(totals.minutes)}</td>
      <td data-format="number">{formatHours(totals.otMinutes)}</td>
      <td data-format="number">{isUnrated ? 'No rate' : formatMoney(totals.grossCents)}</td>
    </tr>
  );
}
