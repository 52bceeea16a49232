import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import uuid from 'react-native-uuid';

import { Button } from 'src/components/Button';
import { CardList } from 'src/components/Card';
import { Pill } from 'src/components/Pill';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Section } from 'src/components/SectionHeader';
import { SummaryCard } from 'src/components/SummaryCard';
import { Text } from 'src/components/Text';
import { TextField } from 'src/components/TextField';
import { showErrorToast, showToast } from 'src/components/Toast';
import { useDiscardPrompt } from 'src/components/useDiscardPrompt';
import { formatMoneyInput, parseMoney } from 'src/features/pay/moneyInput';
import { formatDateRange } from 'src/features/pay/payPeriods';
import { deletePayStub, savePayStub } from 'src/features/records/recordsThunks';
import { ShiftRow } from 'src/features/timebook/components/ShiftRow';
import { formatTotals } from 'src/features/timebook/formatTotals';
import { filterByDateRange } from 'src/features/timebook/pricedShifts';
import { usePricedShifts } from 'src/features/timebook/usePricedShifts';
import { useAppDispatch } from 'src/hooks/redux';
import { useToday } from 'src/hooks/useNow';
import { playSuccessHaptic } from 'src/services/haptics';
import { formatMoney } from 'src/utils/money';
import { formatDate } from 'src/utils/plainDate';

import type { Payday } from '../payrollMonth';
import { describeStubDifference } from '../stubDifference';

export function PayStubEditor({ date, workRange, totals, stub }: Payday): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const paidShifts = filterByDateRange(usePricedShifts(), workRange);
  const [initialText] = useState(formatMoneyInput(stub?.grossCents));
  const [grossText, setGrossText] = useState(initialText);
  const [error, setError] = useState<string>();
  const isWritingRef = useRef(false);
  const skipDiscardPrompt = useDiscardPrompt(grossText !== initialText);

  const grossCents = parseMoney(grossText);
  const removedStub = grossText.trim() === '' ? stub : undefined;
  // A stub can arrive a few days before its payday, but not before the week is worked.
  const canEnterStub = stub !== undefined || workRange.end < today;

  async function submitStub(): Promise<void> {
    const change = removedStub
      ? deletePayStub(removedStub.id)
      : grossCents !== null && savePayStub({ id: stub?.id ?? uuid.v4(), payday: date, grossCents });
    if (!change) return setError('Enter the gross on your stub, like 1748.53.');
    if (isWritingRef.current) return;

    isWritingRef.current = true;
    try {
      await dispatch(change);
    } catch (writeError) {
      isWritingRef.current = false;
      return showErrorToast(writeError);
    }
    playSuccessHaptic();
    showToast({ message: removedStub ? 'Stub removed.' : 'Stub saved.' });
    skipDiscardPrompt();
    navigation.goBack();
  }

  const submitButton = (
    <Button
      label={removedStub ? 'Remove stub' : 'Save stub'}
      variant={removedStub ? 'danger' : 'primary'}
      onPress={() => void submitStub()}
    />
  );

  return (
    <Screen title={`Payday ${formatDate(date)}`} footer={canEnterStub && submitButton}>
      <ScrollContent>
        <SummaryCard
          label="Expected gross"
          figure={formatMoney(totals.grossCents)}
          caption={`For work ${formatDateRange(workRange, today)} · before taxes`}
          badge={
            grossCents !== null && (
              <Pill {...describeStubDifference(grossCents, totals.grossCents)} />
            )
          }
        />
        {canEnterStub ? (
          <TextField
            label="Gross on your stub"
            placeholder="0.00"
            hint={
              stub ? 'Clear the amount to remove the stub.' : 'The total before taxes and dues.'
            }
            error={error}
            keyboardType="decimal-pad"
            leading={<Text color="textMuted">$</Text>}
            value={grossText}
            onChangeText={(text) => {
              setGrossText(text);
              setError(undefined);
            }}
          />
        ) : (
          <Text color="textMuted">After this week, enter your stub here to check it.</Text>
        )}
        <Section title="Shifts on this check" detail={formatTotals(totals)}>
          {paidShifts.length === 0 && (
            <Text color="textMuted">No shifts logged for this week.</Text>
          )}
          <CardList>
            {paidShifts.map((pricedShift) => (
              <ShiftRow key={pricedShift.shift.id} {...pricedShift} />
            ))}
          </CardList>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
