import type { ReactNode } from 'react';

import { ListRow } from 'src/components/ListRow';
import { formatDateRange } from 'src/features/pay/payPeriods';
import { AmountRow } from 'src/features/timebook/components/AmountRow';
import { DateTile } from 'src/features/timebook/components/DateTile';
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
    <AmountRow
      date={date}
      title={formatDateRange(workRange, date)}
      subtitle={totals.shiftCount > 0 ? formatWorkload(totals) : 'No shifts logged'}
      amountCents={totals.grossCents}
      caption={difference?.label ?? 'Expected'}
      captionColor={difference?.tone}
      onPress={onPress}
    />
  );
}

const UNPAID_SUBTITLES = {
  unpaid: 'Holiday rate if you work; no holiday pay',
  disabled: 'Holiday pay is off in Settings',
};

export function HolidayRow({ holiday, status, amountCents, draft }: HolidayPay): ReactNode {
  const { date, name, payMinutes } = holiday;
  const addShift = useAddShift();
  const today = useToday();

  if (status === 'unpaid' || status === 'disabled') {
    return (
      <ListRow
        leading={<DateTile date={date} />}
        title={name}
        subtitle={UNPAID_SUBTITLES[status]}
      />
    );
  }

  const isEarned = status === 'earned';
  const canBeLogged = !isEarned && date <= getMaxShiftDate(today);
  return (
    <AmountRow
      date={date}
      title={name}
      subtitle={
        canBeLogged
          ? 'Log it to add it to your pay'
          : `${formatHoursWithUnit(payMinutes)} of holiday pay`
      }
      amountCents={amountCents}
      caption={isEarned ? 'Earned' : 'Estimated'}
      captionColor={isEarned ? 'success' : undefined}
      onPress={canBeLogged ? () => addShift(draft) : undefined}
    />
  );
}
