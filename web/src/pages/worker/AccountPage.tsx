import { LogOut, Mail, Trash2, UserRound } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Link } from 'react-router';

import { useDeleteAccountMutation } from 'src/api/generated';
import { joinDetails } from 'src/utils/text';
import { Button } from 'web/components/Button';
import { defineText, type FieldDefinition } from 'web/components/forms/fields';
import { FormDialog } from 'web/components/forms/FormDialog';
import { ListRow } from 'web/components/ListRow';
import { Page, Section } from 'web/components/Page';
import { Pill } from 'web/components/Pill';
import { useAccount } from 'web/features/auth/account';
import { endSession, signOut } from 'web/features/auth/sessionThunks';
import { useAppDispatch } from 'web/hooks/redux';
import { useAsyncAction } from 'web/hooks/useAsyncAction';

const confirmationField: FieldDefinition<string> = {
  ...defineText('Type DELETE to confirm'),
  parse: (text) => (text.toUpperCase() === 'DELETE' ? text : undefined),
  invalidMessage: 'Type the word DELETE.',
};

export function AccountPage(): ReactNode {
  const dispatch = useAppDispatch();
  const { profile } = useAccount();
  const signingOut = useAsyncAction();
  const [deleteAccount] = useDeleteAccountMutation();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Page
      title="Account"
      description="Your class, default shift, notifications and passkeys are set in the app."
      isNarrow
      actions={
        <Button
          icon={LogOut}
          isWorking={signingOut.isWorking}
          onClick={() => signingOut.runAction(() => dispatch(signOut()))}
        >
          Sign out
        </Button>
      }
    >
      <div className="card list">
        <ListRow
          tile={<Mail size={20} />}
          title={profile.email}
          subtitle="You sign in with this address"
          trailing={profile.isEditor && <Pill tone="accent">Editor</Pill>}
        />
        <ListRow
          tile={<UserRound size={20} />}
          title={profile.workerClass ? `Class: ${profile.workerClass}` : 'No class chosen yet'}
          subtitle={joinDetails(
            profile.displayName,
            profile.workNumber ? `Work number ${profile.workNumber}` : 'No work number',
          )}
        />
      </div>
      <Section title="Delete your account">
        <div className="card stack">
          <p className="muted">
            This signs you out everywhere and removes your profile, timebook backup, watch list,
            posts and photos within 30 days. It cannot be undone, so{' '}
            <Link to="/my/timebook">export your timebook</Link> first. A subscription has to be
            canceled in your phone’s app store.
          </p>
          <div className="row">
            <Button variant="danger" icon={Trash2} onClick={() => setIsDeleting(true)}>
              Delete my account
            </Button>
          </div>
        </div>
      </Section>
      {isDeleting && (
        <FormDialog
          title="Delete your account?"
          description={`Everything that Tideflats holds for ${profile.email} is deleted for good.`}
          fields={{ confirmation: confirmationField }}
          submitLabel="Delete for good"
          isDestructive
          onSubmit={async () => {
            await deleteAccount().unwrap();
            dispatch(endSession('/account-deleted'));
          }}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Page>
  );
}
