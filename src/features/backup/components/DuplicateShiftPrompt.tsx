import { createSelector } from '@reduxjs/toolkit';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';

import { Banner } from 'src/components/Banner';
import { Sheet } from 'src/components/Sheet';
import { Text } from 'src/components/Text';
import { showErrorToast, showToast } from 'src/components/Toast';
import { findConflictingShifts } from 'src/features/records/duplicates';
import { selectShifts } from 'src/features/records/recordsSlice';
import { resolveDuplicateShifts } from 'src/features/records/recordsThunks';
import type { Shift } from 'src/features/records/types';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { formatDate, formatDateWithYear } from 'src/utils/plainDate';
import { formatInteger } from 'src/utils/text';

import { DuplicateShiftCard } from './DuplicateShiftCard';

const selectConflictingShifts = createSelector([selectShifts], findConflictingShifts);

/** Asks which version to keep when one date and type has shifts that differ. */
export function DuplicateShiftPrompt(): ReactNode {
  const groups = useAppSelector(selectConflictingShifts);
  const [duplicates] = groups;
  const countedShift = duplicates?.[0];
  if (!countedShift) return null;

  return (
    <DuplicateChoice
      duplicates={duplicates}
      countedShift={countedShift}
      groupCount={groups.length}
    />
  );
}

interface DuplicateChoiceProps {
  duplicates: Shift[];
  countedShift: Shift;
  groupCount: number;
}

function DuplicateChoice({
  duplicates,
  countedShift,
  groupCount,
}: DuplicateChoiceProps): ReactNode {
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { date, shiftType } = countedShift;

  async function keepShift(chosen: Shift): Promise<void> {
    // Closed first, or a double tap would land on the next date's shifts.
    setIsSheetOpen(false);
    try {
      await dispatch(resolveDuplicateShifts(duplicates, chosen));
      showToast({ message: `One ${shiftType} shift kept for ${formatDate(date)}.` });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <>
      <Banner
        icon={Copy}
        message={
          groupCount === 1
            ? `The ${shiftType} shift of ${formatDate(date)} was logged twice. Only one counts.`
            : `${formatInteger(groupCount)} shifts were logged twice. Only one of each counts.`
        }
        action={{ label: 'Choose', onPress: () => setIsSheetOpen(true) }}
      />
      <Sheet title="Which is right?" isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <Text color="textMuted">
          The {shiftType} shift of {formatDateWithYear(date)} was logged more than once. Keep the
          right one, and it replaces the other on all your phones.
        </Text>
        {duplicates.map((shift) => (
          <DuplicateShiftCard
            key={shift.id}
            shift={shift}
            isCounted={shift === countedShift}
            onKeep={() => keepShift(shift)}
          />
        ))}
      </Sheet>
    </>
  );
}
