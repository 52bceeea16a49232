import { UserCog } from 'lucide-react';
import type { ReactNode } from 'react';

import {
  useGrantEditorMutation,
  useListEditorsQuery,
  useRemoveEditorMutation,
} from 'src/api/generated';
import { defineText } from 'web/components/forms/fields';
import { Page } from 'web/components/Page';
import { Pill } from 'web/components/Pill';
import { useAccount } from 'web/features/auth/account';
import { ResourceTable } from 'web/features/resources/ResourceTable';

export function EditorsPage(): ReactNode {
  const { profile } = useAccount();
  const [grantEditor] = useGrantEditorMutation();
  const [removeEditor] = useRemoveEditorMutation();

  return (
    <Page title="Editors" description="Every editor can use the whole desk, this page included.">
      <ResourceTable
        noun="editor"
        icon={UserCog}
        emptyMessage="Add one by e-mail address."
        query={useListEditorsQuery()}
        selectRows={(editors) => editors}
        getKey={({ id }) => id}
        getName={({ email }) => email}
        columns={[
          {
            header: 'E-mail',
            getText: ({ email }) => email,
            render: ({ id, email }) => (
              <>
                {email} {id === profile.id && <Pill tone="accent">You</Pill>}
              </>
            ),
            format: 'wrap',
          },
          { header: 'Name', getText: ({ displayName }) => displayName },
        ]}
        create={{
          fields: {
            email: defineText('E-mail', { inputType: 'email', hint: 'The one they sign in with' }),
          },
          submitLabel: 'Make editor',
          save: (editorGrant) => grantEditor({ editorGrant }),
        }}
        remove={{
          verb: 'Remove',
          consequence: 'They lose the desk at once, and keep their worker account.',
          successMessage: 'Removed the editor.',
          save: ({ id }) => removeEditor({ userId: id }),
        }}
      />
    </Page>
  );
}
