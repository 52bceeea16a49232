import { useNavigation } from '@react-navigation/native';

import { useShiftAllowance } from 'src/features/billing/useEntitlement';

import type { ShiftInput } from './shiftSchema';

/** Returns a function that opens the form for a new shift, or the Paywall at the plan's limit. */
export function useAddShift(): (draft?: Partial<ShiftInput>) => void {
  const navigation = useNavigation();
  const { remainingShiftCount } = useShiftAllowance();

  return (draft) => {
    if (remainingShiftCount > 0) navigation.navigate('ShiftForm', { draft });
    else navigation.navigate('Paywall', { nextShiftForm: { draft } });
  };
}
