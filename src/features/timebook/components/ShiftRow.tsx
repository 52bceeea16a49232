import { useNavigation } from '@react-navigation/native';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { memo, type ReactNode } from 'react';

import { Icon } from 'src/components/Icon';
import { Pill } from 'src/components/Pill';
import { getJobTitle } from 'src/features/pay/payTables';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';
import { formatShiftHours } from 'src/utils/hours';
import { formatLongDate } from 'src/utils/plainDate';
import { joinDetails } from 'src/utils/text';

import { formatPayAmount } from '../formatTotals';
import type { PricedShift } from '../pricedShifts';
import { useDeleteShift } from '../useDeleteShift';
import { AmountRow } from './AmountRow';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export const ShiftRow = memo(function ShiftRow({ shift, pay }: PricedShift): ReactNode {
  const navigation = useNavigation();
  const tables = useAppSelector(selectPayTables);
  const deleteShift = useDeleteShift();
  const title = getJobTitle(tables, shift.jobCode);
  const terminalName = tables.terminalsById.get(shift.terminalId ?? '')?.shortName;
  const subtitle = joinDetails(shift.shiftType, terminalName, shift.vesselName);
  const hours = formatShiftHours(shift.minutes, shift.otMinutes);
  const hasHolidayPay = Boolean(pay?.holidayPayCents);

  return (
    <AmountRow
      date={shift.date}
      title={title}
      titleBadge={
        <>
          {hasHolidayPay && <Pill label="Holiday" tone="warning" />}
          {shift.notes !== null && <Icon icon={StickyNote} size={14} color="accent" />}
        </>
      }
      subtitle={subtitle}
      amountCents={pay?.grossCents}
      caption={hours}
      hasChevron={false}
      onPress={() => navigation.navigate('ShiftForm', { shiftId: shift.id })}
      aria-label={joinDetails(
        formatLongDate(shift.date),
        title,
        subtitle,
        hours,
        formatPayAmount(pay?.grossCents),
        hasHolidayPay && 'With holiday pay',
        shift.notes !== null && 'Has a note',
      )}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => void deleteShift(shift.id)}
    />
  );
});
