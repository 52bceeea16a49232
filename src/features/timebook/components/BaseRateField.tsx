import type { ReactNode } from 'react';

import { Button } from 'src/components/Button';
import { Text } from 'src/components/Text';
import { findJobRate } from 'src/features/pay/calculatePay';
import { formatMoneyInput } from 'src/features/pay/moneyInput';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';
import { formatMoney } from 'src/utils/money';

import type { ShiftFormState } from '../useShiftForm';
import { ShiftTextField } from './ShiftTextField';

export function BaseRateField(props: ShiftFormState): ReactNode {
  const { form, values, pay, recentWork, changeValues } = props;
  const standardRate = findJobRate(useAppSelector(selectPayTables), values.jobCode, values.date);
  const isReplaced = values.baseRate !== '';
  const offeredRateCents = isReplaced ? null : recentWork.baseRateCents;

  return (
    <ShiftTextField
      control={form.control}
      name="baseRate"
      label="Your base rate"
      placeholder={standardRate ? `${formatMoneyInput(standardRate.baseRateCents)} (standard)` : ''}
      hint={
        pay === null
          ? 'This job has no rate for that date. The hours count; type a rate to see the pay.'
          : 'Only if yours is not the standard rate. Skill and shift premiums go on top.'
      }
      keyboardType="decimal-pad"
      leading={<Text color="textMuted">$</Text>}
      trailing={
        (isReplaced || offeredRateCents !== null) && (
          <Button
            variant="plain"
            isCompact
            label={offeredRateCents ? `Use ${formatMoney(offeredRateCents)}` : 'Use standard'}
            onPress={() => changeValues({ baseRate: formatMoneyInput(offeredRateCents) })}
          />
        )
      }
    />
  );
}
