import type { ReactNode } from 'react';

import { ListRow } from 'src/components/ListRow';
import { formatDateRange } from 'src/features/pay/payPeriods';
import { DateTile } from 'src/features/timebook/components/DateTile';
import { RowAmount } from 'src/features/timebook/components/RowAmount';
import { formatWorkload } from 'src/features/timebook/formatTotals';
import { getMaxShiftDate } from 'src/features/timebook/shiftSchema';
import { useAddShift } from 'src/features/timebook/useAddShift';
import { useToday } from 'src/hooks/useNow';
import { formatHoursWithUnit } from 'src/utils/hours';

import type { HolidayPay, Payday } from '../payrollMonth';
import { describeStubDifference } from '../stubDifference';

export function PaydayRow({ payday, onPress }: { payday: Payday; onPress: () => void }): ReactNode {
  const { date, workRange, totals, stub } = payday;
  const difference = stub && describeStubDifference(stub.grossCents, totals.grossCents);

  return (
    <ListRow
      leading={<DateTile date={date} />}
      title={formatDateRange(workRange, date)}
      subtitle={totals.shiftCount > 0 ? formatWorkload(totals) : 'No shifts logged'}
      trailing={
        <RowAmount
          amountCents={totals.grossCents}
          caption={difference?.label ?? 'Expected'}
          captionColor={difference?.tone}
        />
      }
      onPress={onPress}
    />
  );
}

export function HolidayRow({ holiday, status, amountCents, draft }: HolidayPay): ReactNode {
  const addShift = useAddShift();
  const canBeLogged = holiday.date <= getMaxShiftDate(useToday());
  const paidHours = `${formatHoursWithUnit(holiday.payMinutes)} of holiday pay`;
  const subtitles = {
    earned: paidHours,
    estimated: canBeLogged ? 'Log it to add it to your pay' : paidHours,
    unpaid: 'Holiday rate if you work; no holiday pay',
    disabled: 'Holiday pay is off in Settings',
  };

  return (
    <ListRow
      leading={<DateTile date={holiday.date} />}
      title={holiday.name}
      subtitle={subtitles[status]}
      trailing={
        (status === 'earned' || status === 'estimated') && (
          <RowAmount
            amountCents={amountCents}
            caption={status === 'earned' ? 'Earned' : 'Estimated'}
            captionColor={status === 'earned' ? 'success' : undefined}
          />
        )
      }
      onPress={status === 'estimated' && canBeLogged ? () => addShift(draft) : undefined}
    />
  );
}
