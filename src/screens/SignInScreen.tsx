import { type ReactNode, useState } from 'react';

import { Banner } from 'src/components/Banner';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Text } from 'src/components/Text';
import { selectEmail, selectIsSessionExpired } from 'src/features/auth/authSlice';
import { EmailForm } from 'src/features/auth/components/EmailForm';
import { PasscodeForm } from 'src/features/auth/components/PasscodeForm';
import { PasskeySignInButton } from 'src/features/passkeys/components/PasskeySignInButton';
import { useAppSelector } from 'src/hooks/redux';

export function SignInScreen(): ReactNode {
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const [email, setEmail] = useState(useAppSelector(selectEmail) ?? '');
  const [isPasscodeSent, setIsPasscodeSent] = useState(false);

  return (
    <Screen title="Sign in" isForm>
      <ScrollContent>
        {isSessionExpired && (
          <Banner message="You were signed out. Sign in again to carry on. Nothing was lost." />
        )}
        {isPasscodeSent ? (
          <>
            <Text color="textMuted">
              We sent a code to <Text variant="bodyStrong">{email}</Text>. It works for 10 minutes.
            </Text>
            <PasscodeForm email={email} onChangeEmail={() => setIsPasscodeSent(false)} />
          </>
        ) : (
          <>
            <Text color="textMuted">
              No password needed: we e-mail you a code. If you are new, this creates your account.
            </Text>
            <EmailForm
              initialEmail={email}
              onPasscodeSent={(recipient) => {
                setEmail(recipient);
                setIsPasscodeSent(true);
              }}
            />
            <PasskeySignInButton />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
