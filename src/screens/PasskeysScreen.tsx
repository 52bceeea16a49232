import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { type Passkey, useDeletePasskeyMutation, useListPasskeysQuery } from 'src/api/generated';
import { ActionRow } from 'src/components/ActionRow';
import { Button } from 'src/components/Button';
import { CardList } from 'src/components/Card';
import { EmptyState } from 'src/components/EmptyState';
import { QueryBoundary, StaleBanner } from 'src/components/QueryBoundary';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Skeleton } from 'src/components/Skeleton';
import { Text } from 'src/components/Text';
import { IconTile } from 'src/components/Tile';
import { useAddPasskeyButton } from 'src/features/passkeys/useAddPasskeyButton';
import { formatTimeAgo } from 'src/utils/portTime';

const EXPLANATION =
  'A passkey signs you in with your face, fingerprint or screen lock. E-mail codes keep working too.';

export function PasskeysScreen(): ReactNode {
  const passkeysQuery = useListPasskeysQuery();
  const addButton = useAddPasskeyButton();

  return (
    <Screen title="Passkeys">
      <ScrollContent onRefresh={passkeysQuery.refetch}>
        <StaleBanner query={passkeysQuery} subject="Passkeys" />
        <QueryBoundary query={passkeysQuery} skeleton={<Skeleton rowCount={2} />}>
          {(passkeys) =>
            passkeys.length === 0 ? (
              <EmptyState
                icon={KeyRound}
                title="Skip the code"
                message={EXPLANATION}
                action={addButton}
              />
            ) : (
              <>
                <Text color="textMuted">{EXPLANATION}</Text>
                <CardList>
                  {passkeys.map((passkey) => (
                    <PasskeyRow key={passkey.id} passkey={passkey} />
                  ))}
                </CardList>
                <Button variant="secondary" {...addButton} />
              </>
            )
          }
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}

function PasskeyRow({ passkey }: { passkey: Passkey }): ReactNode {
  const [deletePasskey] = useDeletePasskeyMutation();
  const { id, name, createdAt, lastUsedAt } = passkey;

  return (
    <ActionRow
      leading={<IconTile icon={KeyRound} />}
      title={name}
      subtitle={
        lastUsedAt ? `Last used ${formatTimeAgo(lastUsedAt)}` : `Added ${formatTimeAgo(createdAt)}`
      }
      action={{
        title: 'Remove this passkey?',
        message: `The passkey from ${name} will no longer sign you in. An e-mail code still will.`,
        confirmLabel: 'Remove',
        isDestructive: true,
        successMessage: 'Passkey removed',
        run: () => deletePasskey({ passkeyId: id }).unwrap(),
      }}
    />
  );
}
