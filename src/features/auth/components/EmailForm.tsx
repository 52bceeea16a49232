import { type ReactNode, useState } from 'react';

import { useRequestPasscodeMutation } from 'src/api/generated';
import { Button } from 'src/components/Button';
import { TextField } from 'src/components/TextField';
import { getErrorMessage } from 'src/services/apiError';

interface EmailFormProps {
  initialEmail: string;
  onPasscodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onPasscodeSent }: EmailFormProps): ReactNode {
  const [email, setEmail] = useState(initialEmail);
  const [requestPasscode, { isLoading, error, reset }] = useRequestPasscodeMutation();

  async function submitEmail(): Promise<void> {
    const result = await requestPasscode({ passcodeRequest: { email: email.trim() } });
    if (!result.error) onPasscodeSent(email.trim());
  }

  return (
    <>
      <TextField
        label="E-mail"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
        value={email}
        onChangeText={(text) => {
          setEmail(text);
          if (error) reset();
        }}
        onSubmitEditing={submitEmail}
        error={error && getErrorMessage(error)}
      />
      <Button label="Send me a code" isLoading={isLoading} onPress={submitEmail} />
    </>
  );
}
