import { type ReactNode, type SubmitEvent, useState } from 'react';

import { useRequestPasscodeMutation, useSignInMutation } from 'src/api/generated';
import { getErrorMessage } from 'src/services/apiError';
import { Button } from 'web/components/Button';
import { TextField } from 'web/components/forms/Field';
import { useAppDispatch } from 'web/hooks/redux';

import { PasskeyButton } from './PasskeyButton';
import { DEVICE_NAME, startSession } from './sessionThunks';

export function SignInForm({ initialEmail = '' }: { initialEmail?: string }): ReactNode {
  const [email, setEmail] = useState(initialEmail);
  const [requestPasscode, { isLoading, isSuccess, error, reset }] = useRequestPasscodeMutation();

  function submitEmail(event: SubmitEvent): void {
    event.preventDefault();
    void requestPasscode({ passcodeRequest: { email: email.trim() } });
  }

  if (isSuccess) return <PasscodeForm email={email.trim()} onChangeEmail={reset} />;
  return (
    <form className="stack" noValidate onSubmit={submitEmail}>
      <TextField
        label="E-mail"
        type="email"
        autoComplete="email"
        value={email}
        error={error && getErrorMessage(error)}
        onChange={(event) => setEmail(event.target.value)}
      />
      <Button type="submit" variant="primary" isWorking={isLoading}>
        E-mail me a code
      </Button>
      <PasskeyButton />
    </form>
  );
}

interface PasscodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

function PasscodeForm({ email, onChangeEmail }: PasscodeFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const [passcode, setPasscode] = useState('');
  const [signIn, signInState] = useSignInMutation();
  const [resendPasscode, resendState] = useRequestPasscodeMutation();
  const error = signInState.error ?? resendState.error;

  async function submitPasscode(event: SubmitEvent): Promise<void> {
    event.preventDefault();
    const { data } = await signIn({ signInRequest: { email, passcode, deviceName: DEVICE_NAME } });
    if (data) dispatch(startSession(data));
  }

  function requestNewPasscode(): void {
    setPasscode('');
    signInState.reset();
    void resendPasscode({ passcodeRequest: { email } });
  }

  return (
    <form className="stack" noValidate onSubmit={submitPasscode}>
      <TextField
        label="6-digit code"
        hint={`We sent ${resendState.isSuccess ? 'a new code' : 'it'} to ${email}. It works for 10 minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={passcode}
        error={error && getErrorMessage(error)}
        onChange={(event) => setPasscode(event.target.value.replace(/\D/g, '').slice(0, 6))}
      />
      <Button
        type="submit"
        variant="primary"
        disabled={passcode.length < 6}
        isWorking={signInState.isLoading}
      >
        Sign in
      </Button>
      <div className="row spread">
        <Button variant="plain" isWorking={resendState.isLoading} onClick={requestNewPasscode}>
          Send a new code
        </Button>
        <Button variant="plain" onClick={onChangeEmail}>
          Change e-mail
        </Button>
      </div>
    </form>
  );
}
