import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useRequestPasscodeMutation, useSignInMutation } from 'src/api/generated';
import { Button } from 'src/components/Button';
import { Row } from 'src/components/Stack';
import { TextField } from 'src/components/TextField';
import { showToast } from 'src/components/Toast';
import { useServices } from 'src/hooks/useServices';
import { getErrorMessage } from 'src/services/apiError';
import { typography } from 'src/theme/tokens';

import { useFinishSignIn } from '../useFinishSignIn';

const PASSCODE_LENGTH = 6;

interface PasscodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function PasscodeForm({ email, onChangeEmail }: PasscodeFormProps): ReactNode {
  const { deviceName } = useServices();
  const finishSignIn = useFinishSignIn();
  const [signIn, signInState] = useSignInMutation();
  const [requestPasscode, resendState] = useRequestPasscodeMutation();
  const [passcode, setPasscode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  async function submitPasscode(digits: string): Promise<void> {
    if (signInState.isLoading) return;
    try {
      const signInRequest = { email, passcode: digits, deviceName };
      await finishSignIn(await signIn({ signInRequest }).unwrap());
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  function changePasscode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, PASSCODE_LENGTH);
    if (digits === passcode) return;
    setPasscode(digits);
    setErrorMessage(undefined);
    if (digits.length === PASSCODE_LENGTH) void submitPasscode(digits);
  }

  async function resendPasscode(): Promise<void> {
    const { error } = await requestPasscode({ passcodeRequest: { email } });
    setErrorMessage(error && getErrorMessage(error));
    if (error) return;
    setPasscode('');
    showToast({ message: 'A new code is on its way.' });
  }

  return (
    <>
      <TextField
        label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={passcode}
        onChangeText={changePasscode}
        error={errorMessage}
        style={styles.passcode}
      />
      <Button
        label="Sign in"
        isLoading={signInState.isLoading}
        onPress={() => submitPasscode(passcode)}
      />
      <Row justify="space-between" wrap>
        <Button variant="plain" isCompact label="Change e-mail" onPress={onChangeEmail} />
        <Button
          variant="plain"
          isCompact
          label="Send a new code"
          isLoading={resendState.isLoading}
          onPress={resendPasscode}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  passcode: {
    fontSize: typography.value.fontSize,
    fontWeight: typography.value.fontWeight,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
