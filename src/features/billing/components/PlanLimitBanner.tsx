import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from 'src/components/Banner';
import { formatCount } from 'src/utils/text';

import type { ShiftAllowance } from '../shiftAllowance';
import { useShiftAllowance } from '../useEntitlement';

const WARNING_SHIFT_COUNT = 3;

function describeLimit({ status, remainingShiftCount }: ShiftAllowance): string {
  if (status === 'expired') return 'Your plan has ended. Your shifts stay yours.';
  return remainingShiftCount === 0
    ? 'You have used all your free shifts.'
    : `${formatCount(remainingShiftCount, 'free shift')} left.`;
}

/** Warns shortly before the free limit, so that the Paywall is no surprise. */
export function PlanLimitBanner(): ReactNode {
  const navigation = useNavigation();
  const allowance = useShiftAllowance();
  if (allowance.remainingShiftCount > WARNING_SHIFT_COUNT) return null;

  return (
    <Banner
      tone={allowance.remainingShiftCount === 0 ? 'warning' : 'neutral'}
      message={describeLimit(allowance)}
      action={{ label: 'See the plan', onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
