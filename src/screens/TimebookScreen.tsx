import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { FloatingButton } from 'src/components/FloatingButton';
import { EmptyTimebook } from 'src/features/timebook/components/EmptyTimebook';
import { RecordsBoundary } from 'src/features/timebook/components/RecordsBoundary';
import { TimebookList } from 'src/features/timebook/components/TimebookList';
import { useAddShift } from 'src/features/timebook/useAddShift';
import { usePricedShifts } from 'src/features/timebook/usePricedShifts';

export function TimebookScreen(): ReactNode {
  const addShift = useAddShift();
  const isEmpty = usePricedShifts().length === 0;

  return (
    <RecordsBoundary>
      {isEmpty ? (
        <EmptyTimebook />
      ) : (
        <>
          <TimebookList />
          <FloatingButton icon={Plus} label="Add a shift" onPress={() => addShift()} />
        </>
      )}
    </RecordsBoundary>
  );
}
