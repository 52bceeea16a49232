import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import uuid from 'react-native-uuid';

import { Button } from 'src/components/Button';
import { IconButton } from 'src/components/IconButton';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Section } from 'src/components/SectionHeader';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { showErrorToast, showToast } from 'src/components/Toast';
import { useDiscardPrompt } from 'src/components/useDiscardPrompt';
import { useShiftAllowance } from 'src/features/billing/useEntitlement';
import { PayBreakdownCard } from 'src/features/dispatch/components/PayBreakdownCard';
import { saveShift } from 'src/features/records/recordsThunks';
import type { Shift } from 'src/features/records/types';
import { useAppDispatch } from 'src/hooks/redux';
import { playSuccessHaptic } from 'src/services/haptics';

import { formatPayAmount } from '../formatTotals';
import type { ShiftInput } from '../shiftSchema';
import { useDeleteShift } from '../useDeleteShift';
import { useShiftForm } from '../useShiftForm';
import { SameAsLastButton, ShiftFields } from './ShiftFields';

interface ShiftEditorProps {
  savedShift: Shift | undefined;
  draft: Partial<ShiftInput> | undefined;
}

export function ShiftEditor({ savedShift, draft }: ShiftEditorProps): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const deleteShift = useDeleteShift();
  const { remainingShiftCount } = useShiftAllowance();
  const [shiftId] = useState(() => savedShift?.id ?? uuid.v4());
  const shiftForm = useShiftForm({ shiftId, savedShift, draft });
  const { form, pay } = shiftForm;
  const { isDirty, isSubmitting, isSubmitted, errors } = form.formState;
  const skipDiscardPrompt = useDiscardPrompt(isDirty);
  // A second tap can arrive before React has disabled the button.
  const isWritingRef = useRef(false);

  async function writeAndClose(write: () => Promise<boolean>): Promise<void> {
    if (isWritingRef.current) return;
    isWritingRef.current = true;
    if (await write()) {
      skipDiscardPrompt();
      navigation.goBack();
    } else {
      isWritingRef.current = false;
    }
  }

  async function saveInput(input: ShiftInput): Promise<boolean> {
    if (!savedShift && remainingShiftCount === 0) {
      navigation.navigate('Paywall');
      return false;
    }
    try {
      await dispatch(saveShift({ ...input, id: shiftId }));
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    playSuccessHaptic();
    showToast({ message: 'Shift saved.' });
    return true;
  }

  function submitForm(): void {
    void form.handleSubmit((input) => writeAndClose(() => saveInput(input)))();
  }

  const gross = pay === undefined ? '—' : formatPayAmount(pay?.grossCents);
  const footer = (
    <>
      {isSubmitted && Object.keys(errors).length > 0 && (
        <Text variant="caption" color="danger">
          Not saved yet. Check the message in the form.
        </Text>
      )}
      <Row gap="md">
        <Column accessible aria-label={`Gross: ${gross}`} style={styles.gross}>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            Gross
          </Text>
          <Text variant="value" maxFontSizeMultiplier={1.3}>
            {gross}
          </Text>
        </Column>
        <Button
          label="Save shift"
          isLoading={isSubmitting}
          onPress={submitForm}
          style={styles.save}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={savedShift ? 'Edit shift' : 'New shift'}
      isForm
      footer={footer}
      actions={
        savedShift && (
          <IconButton
            icon={Trash}
            label="Delete shift"
            color="danger"
            onPress={() => void writeAndClose(() => deleteShift(shiftId))}
          />
        )
      }
    >
      <ScrollContent>
        {!savedShift && !draft && <SameAsLastButton {...shiftForm} />}
        <ShiftFields {...shiftForm} />
        {pay && (
          <Section title="Estimated pay" detail="Before taxes">
            <PayBreakdownCard pay={pay} />
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ gross: { minWidth: '38%' }, save: { flex: 1 } });
