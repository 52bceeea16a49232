import type { ReactNode } from 'react';

import { SummaryBar, SummaryCard } from 'src/components/SummaryCard';
import { BackupStatusPill } from 'src/features/backup/components/BackupStatusPill';
import { getPayPeriod } from 'src/features/pay/payPeriods';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';
import { useToday } from 'src/hooks/useNow';
import { formatHours } from 'src/utils/hours';
import { formatMoney } from 'src/utils/money';
import { formatDate } from 'src/utils/plainDate';

import { sumShifts } from '../pricedShifts';
import { usePayWeeks } from '../usePricedShifts';

export function CurrentWeekCard(): ReactNode {
  const { start, payday } = getPayPeriod(useAppSelector(selectPayTables), useToday());
  const totals =
    usePayWeeks().find(({ period }) => period.start === start)?.totals ?? sumShifts([]);

  return (
    <SummaryCard
      label="This pay week"
      badge={<BackupStatusPill />}
      figure={formatMoney(totals.grossCents)}
      caption={`Estimated gross · paid ${formatDate(payday)}`}
    >
      <SummaryBar
        items={[
          { label: totals.shiftCount === 1 ? 'Shift' : 'Shifts', value: String(totals.shiftCount) },
          { label: 'Hours', value: formatHours(totals.minutes) },
          { label: 'Overtime', value: formatHours(totals.otMinutes) },
        ]}
      />
    </SummaryCard>
  );
}
