import {
  browserSupportsWebAuthn,
  type PublicKeyCredentialRequestOptionsJSON,
  startAuthentication,
} from '@simplewebauthn/browser';
import { KeyRound } from 'lucide-react';
import type { ReactNode } from 'react';

import {
  useCreatePasskeyChallengeMutation,
  useSignInWithPasskeyAssertionMutation,
} from 'src/api/generated';
import { UserFacingError } from 'src/services/apiError';
import { ErrorBanner } from 'web/components/Banner';
import { Button } from 'web/components/Button';
import { useAppDispatch } from 'web/hooks/redux';
import { useAsyncAction } from 'web/hooks/useAsyncAction';

import { DEVICE_NAME, startSession } from './sessionThunks';

export function PasskeyButton(): ReactNode {
  const dispatch = useAppDispatch();
  const [createChallenge] = useCreatePasskeyChallengeMutation();
  const [signInWithAssertion] = useSignInWithPasskeyAssertionMutation();
  const { isWorking, error, runAction } = useAsyncAction();

  async function signInWithPasskey(): Promise<void> {
    const { ceremonyId, options } = await createChallenge().unwrap();
    // OpenAPI describes the WebAuthn structures only as objects.
    const optionsJSON = options as unknown as PublicKeyCredentialRequestOptionsJSON;
    const credential = await startAuthentication({ optionsJSON }).catch(() => {
      throw new UserFacingError('No passkey was used. Try again, or get a code by e-mail.');
    });
    const result = await signInWithAssertion({
      passkeyAssertion: { ceremonyId, credential: { ...credential }, deviceName: DEVICE_NAME },
    }).unwrap();
    dispatch(startSession(result));
  }

  if (!browserSupportsWebAuthn()) return null;
  return (
    <>
      <Button icon={KeyRound} isWorking={isWorking} onClick={() => runAction(signInWithPasskey)}>
        Use a passkey
      </Button>
      <ErrorBanner error={error} />
    </>
  );
}
