import { type ReactNode, useState } from 'react';
import uuid from 'react-native-uuid';

import { CardList } from 'src/components/Card';
import { ProgressBar } from 'src/components/ProgressBar';
import { Section } from 'src/components/SectionHeader';
import { ShortcutRow } from 'src/components/ShortcutRow';
import { SwitchRow } from 'src/components/SwitchRow';
import { showErrorToast, showToast } from 'src/components/Toast';
import { updateEntitlement } from 'src/features/billing/entitlementState';
import { getShiftKey } from 'src/features/records/duplicates';
import { selectShifts } from 'src/features/records/recordsSlice';
import { saveShifts } from 'src/features/records/recordsThunks';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { useToday } from 'src/hooks/useNow';
import { useServices } from 'src/hooks/useServices';
import { addDays } from 'src/utils/plainDate';
import { formatCount } from 'src/utils/text';

import type { FakeBilling } from '../fakeBilling';
import { DENSE_FREQUENCIES, generateShifts, USUAL_FREQUENCIES } from '../sampleShifts';

const SAMPLE_SETS = [
  { label: 'A few weeks', count: 12, frequencies: USUAL_FREQUENCIES },
  { label: 'Two years', count: 550, frequencies: USUAL_FREQUENCIES },
  { label: '10,000', count: 10_000, frequencies: DENSE_FREQUENCIES },
];

function BillingTools(): ReactNode {
  const dispatch = useAppDispatch();
  const billing = useServices().billing as FakeBilling;
  const [isFailing, setIsFailing] = useState(billing.getIsFailing);

  return (
    <Section title="Plan">
      <ShortcutRow
        shortcuts={(['none', 'trial', 'active', 'expired'] as const).map((status) => ({
          label: status,
          onPress: () =>
            dispatch(updateEntitlement(() => billing.setStatus(status))).then(
              () => showToast({ message: `The plan is now “${status}”.` }),
              showErrorToast,
            ),
        }))}
      />
      <CardList>
        <SwitchRow
          title="Billing fails"
          value={isFailing}
          onChange={(shouldFail) => {
            billing.setIsFailing(shouldFail);
            setIsFailing(shouldFail);
          }}
        />
      </CardList>
    </Section>
  );
}

function SampleShiftTools(): ReactNode {
  const dispatch = useAppDispatch();
  const today = useToday();
  const existingShifts = useAppSelector(selectShifts);
  const [progress, setProgress] = useState<number | null>(null);

  function loadSampleShifts({ count, frequencies }: (typeof SAMPLE_SETS)[number]): void {
    if (progress !== null) return;
    const existingKeys = new Set(existingShifts.map(getShiftKey));
    const shifts = generateShifts(count, addDays(today, -1), frequencies)
      .filter((shift) => !existingKeys.has(getShiftKey(shift)))
      .map((shift) => ({ ...shift, id: uuid.v4() }));
    setProgress(0);
    dispatch(saveShifts(shifts, setProgress))
      .then(() => showToast({ message: `Added ${formatCount(shifts.length, 'shift')}.` }))
      .catch(showErrorToast)
      .finally(() => setProgress(null));
  }

  return (
    <Section title="Add sample shifts" detail="Ignores the free limit">
      <ShortcutRow
        shortcuts={SAMPLE_SETS.map((sampleSet) => ({
          label: sampleSet.label,
          onPress: () => loadSampleShifts(sampleSet),
        }))}
      />
      {progress !== null && <ProgressBar label="Adding shifts" fraction={progress} />}
    </Section>
  );
}

export function TimebookTools(): ReactNode {
  return (
    <>
      <BillingTools />
      <SampleShiftTools />
    </>
  );
}
