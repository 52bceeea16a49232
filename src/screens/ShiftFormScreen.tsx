import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';

import { EmptyState } from 'src/components/EmptyState';
import { Screen } from 'src/components/Screen';
import { selectShifts } from 'src/features/records/recordsSlice';
import { RecordsBoundary } from 'src/features/timebook/components/RecordsBoundary';
import { ShiftEditor } from 'src/features/timebook/components/ShiftEditor';
import { useAppSelector } from 'src/hooks/redux';
import type { RootScreenProps } from 'src/navigation/routes';
import type { ShiftFormParams } from 'src/navigation/screenGroups/timebookScreens';

function ShiftFormContent({ shiftId, draft }: ShiftFormParams): ReactNode {
  const shifts = useAppSelector(selectShifts);
  // Read once, so that a sync does not replace or close a form that is being edited.
  const [savedShift] = useState(() => shifts.find(({ id }) => id === shiftId));
  if (savedShift || !shiftId) return <ShiftEditor savedShift={savedShift} draft={draft} />;

  return (
    <Screen title="Edit shift" isForm>
      <EmptyState
        icon={SearchX}
        title="Shift not found"
        message="It may have been deleted on another phone. Close this to see your timebook."
      />
    </Screen>
  );
}

export function ShiftFormScreen({ route }: RootScreenProps<'ShiftForm'>): ReactNode {
  return (
    <RecordsBoundary screenTitle="Shift">
      <ShiftFormContent key={route.params?.shiftId} {...route.params} />
    </RecordsBoundary>
  );
}
