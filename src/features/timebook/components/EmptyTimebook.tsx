import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { EmptyState } from 'src/components/EmptyState';
import { ScrollContent } from 'src/components/ScrollContent';
import { RestoreBanner } from 'src/features/backup/components/RestoreBanner';
import { FREE_SHIFT_LIMIT } from 'src/features/billing/shiftAllowance';
import { useShiftAllowance } from 'src/features/billing/useEntitlement';

import { useAddShift } from '../useAddShift';

export function EmptyTimebook(): ReactNode {
  const { navigate } = useNavigation();
  const addShift = useAddShift();
  // The count includes the shifts of a backup that this phone has not unlocked.
  const { shiftCount, remainingShiftCount } = useShiftAllowance();
  const planNote =
    remainingShiftCount === FREE_SHIFT_LIMIT
      ? ` Your first ${FREE_SHIFT_LIMIT} shifts are free.`
      : '';

  return (
    <ScrollContent>
      <RestoreBanner />
      <EmptyState
        icon={NotebookPen}
        title={shiftCount > 0 ? 'No shifts on this phone yet' : 'Log your first shift'}
        message={`Pick a job and we work out the pay, your week and your lineup hours.${planNote}`}
        action={{ label: 'Add a shift', icon: Plus, onPress: () => addShift() }}
        secondaryAction={{ label: 'Import a CSV file', onPress: () => navigate('ImportExport') }}
      />
    </ScrollContent>
  );
}
