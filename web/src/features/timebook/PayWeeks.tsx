import type { ReactNode } from 'react';

import { formatDateRange, getPayPeriod } from 'src/features/pay/payPeriods';
import { getJobTitle } from 'src/features/pay/payTables';
import { formatPayAmount, formatTotals } from 'src/features/timebook/formatTotals';
import { groupIntoPayWeeks } from 'src/features/timebook/payWeeks';
import { filterByDateRange, type PricedShift, sumShifts } from 'src/features/timebook/pricedShifts';
import { formatHours, formatShiftHours } from 'src/utils/hours';
import { formatMoney } from 'src/utils/money';
import { formatDate, formatShortWeekday, getDayOfMonth } from 'src/utils/plainDate';
import { formatShipName } from 'src/utils/shipName';
import { formatCount, joinDetails } from 'src/utils/text';
import { ListRow } from 'web/components/ListRow';
import { Section } from 'web/components/Page';
import { Pill } from 'web/components/Pill';
import { createCountItem, SummaryBar, SummaryCard } from 'web/components/SummaryCard';
import { useAccount } from 'web/features/auth/account';
import { useToday } from 'web/hooks/useNow';

import { LineupHoursCard } from './LineupHoursCard';

interface PayWeeksProps {
  pricedShifts: PricedShift[];
  year: string;
}

/** Lists the weeks that touch `year`, each one whole, so that its total is the phone's. */
export function PayWeeks({ pricedShifts, year }: PayWeeksProps): ReactNode {
  const today = useToday();
  const { tables } = useAccount();
  const currentPeriod = getPayPeriod(tables, today);
  const currentTotals = sumShifts(filterByDateRange(pricedShifts, currentPeriod));
  const weeks = groupIntoPayWeeks(pricedShifts, tables).filter(
    ({ period }) => period.start.startsWith(year) || period.end.startsWith(year),
  );

  return (
    <div className="split">
      <div className="stack sticky-panel">
        <SummaryCard
          label="This pay week"
          figure={formatMoney(currentTotals.grossCents)}
          caption={joinDetails(
            'Estimated gross',
            `paid ${formatDate(currentPeriod.payday)}`,
            currentTotals.unratedShiftCount > 0 &&
              `${formatCount(currentTotals.unratedShiftCount, 'shift')} with no rate`,
          )}
        >
          <SummaryBar
            items={[
              createCountItem(currentTotals.shiftCount, 'Shift'),
              { label: 'Hours', value: formatHours(currentTotals.minutes) },
              { label: 'Overtime', value: formatHours(currentTotals.otMinutes) },
            ]}
          />
        </SummaryCard>
        <LineupHoursCard pricedShifts={pricedShifts} />
      </div>
      <div className="stack">
        {weeks.length === 0 && <p className="card muted">No shifts in {year}.</p>}
        {weeks.map(({ period, pricedShifts: weekShifts, totals }) => (
          <Section
            key={period.start}
            title={formatDateRange(period, today)}
            detail={formatTotals(totals)}
          >
            <div className="card list">
              {weekShifts.map((pricedShift) => (
                <ShiftRow key={pricedShift.shift.id} {...pricedShift} />
              ))}
            </div>
          </Section>
        ))}
      </div>
    </div>
  );
}

function ShiftRow({ shift, pay }: PricedShift): ReactNode {
  const { tables } = useAccount();

  return (
    <ListRow
      tile={
        <>
          <small>{formatShortWeekday(shift.date)}</small>
          {getDayOfMonth(shift.date)}
        </>
      }
      title={
        <>
          {getJobTitle(tables, shift.jobCode)}
          {!!pay?.holidayPayCents && <Pill tone="accent">Holiday</Pill>}
        </>
      }
      subtitle={joinDetails(
        shift.shiftType,
        tables.terminalsById.get(shift.terminalId ?? '')?.shortName,
        shift.vesselName && formatShipName(shift.vesselName),
        shift.notes,
      )}
      trailing={formatPayAmount(pay?.grossCents)}
      detail={formatShiftHours(shift.minutes, shift.otMinutes)}
    />
  );
}
