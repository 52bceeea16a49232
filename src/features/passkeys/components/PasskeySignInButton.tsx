import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';

import { Banner } from 'src/components/Banner';
import { Button } from 'src/components/Button';
import { useFinishSignIn } from 'src/features/auth/useFinishSignIn';
import { useAppDispatch } from 'src/hooks/redux';
import { getErrorMessage } from 'src/services/apiError';
import { useTheme } from 'src/theme/theme';

import { signInWithPasskey } from '../passkeyThunks';

/** A cancelled prompt leaves the worker on the screen, where the e-mail code still works. */
export function PasskeySignInButton(): ReactNode {
  const dispatch = useAppDispatch();
  const { scheme } = useTheme();
  const finishSignIn = useFinishSignIn();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function signIn(): Promise<void> {
    setErrorMessage(undefined);
    setIsSigningIn(true);
    try {
      const result = await dispatch(signInWithPasskey(scheme));
      if (result) await finishSignIn(result);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    setIsSigningIn(false);
  }

  return (
    <>
      <Button
        variant="outline"
        icon={KeyRound}
        label="Use a passkey"
        isLoading={isSigningIn}
        onPress={signIn}
      />
      {errorMessage ? <Banner tone="danger" icon={CircleAlert} message={errorMessage} /> : null}
    </>
  );
}
