import { type ReactNode, useEffect, useState } from 'react';

import type { SignInResult } from 'src/api/generated';
import { CardList } from 'src/components/Card';
import { ListRow } from 'src/components/ListRow';
import { Section } from 'src/components/SectionHeader';
import { showErrorToast } from 'src/components/Toast';
import { useFinishSignIn } from 'src/features/auth/useFinishSignIn';
import { useServices } from 'src/hooks/useServices';

interface DevLogin {
  email: string;
  label: string;
}

export function LoginTools(): ReactNode {
  const { httpClient } = useServices();
  const finishSignIn = useFinishSignIn();
  const [logins, setLogins] = useState<DevLogin[]>([]);

  useEffect(() => {
    httpClient.sendRequest<DevLogin[]>({ url: '/dev/logins' }).then(setLogins, showErrorToast);
  }, [httpClient]);

  function signInAs(email: string): void {
    httpClient
      .sendRequest<SignInResult>({ method: 'POST', url: '/dev/sessions', body: { email } })
      .then(finishSignIn)
      .catch(showErrorToast);
  }

  return (
    <Section title="Sign in as">
      <CardList>
        {logins.map(({ email, label }) => (
          <ListRow key={email} title={label} subtitle={email} onPress={() => signInAs(email)} />
        ))}
      </CardList>
    </Section>
  );
}
