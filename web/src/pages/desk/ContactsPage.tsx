import { Contact } from 'lucide-react';
import type { ReactNode } from 'react';

import {
  type ContactInput,
  useCreateContactMutation,
  useDeleteContactMutation,
  useListContactsQuery,
  useUpdateContactMutation,
} from 'src/api/generated';
import { joinDetails } from 'src/utils/text';
import {
  defineNumber,
  defineText,
  type FieldDefinitions,
  makeOptional,
} from 'web/components/forms/fields';
import { Page } from 'web/components/Page';
import { ResourceTable } from 'web/features/resources/ResourceTable';

const fields: FieldDefinitions<ContactInput> = {
  role: defineText('Role', { isHalfWidth: true }),
  committee: defineText('Committee', { isHalfWidth: true }),
  name: makeOptional(defineText('Name', { hint: 'Empty for an office', isHalfWidth: true })),
  sortOrder: defineNumber('Order', { hint: 'Lower comes first' }),
  phone: makeOptional(defineText('Phone', { inputType: 'tel', isHalfWidth: true })),
  email: makeOptional(defineText('E-mail', { inputType: 'email', isHalfWidth: true })),
};

export function ContactsPage(): ReactNode {
  const [createContact] = useCreateContactMutation();
  const [updateContact] = useUpdateContactMutation();
  const [deleteContact] = useDeleteContactMutation();

  return (
    <Page title="Contacts" description="Officers and committees. Only signed-in workers see them.">
      <ResourceTable
        noun="contact"
        icon={Contact}
        emptyMessage="Add an officer or an office, with a phone number or an e-mail address."
        query={useListContactsQuery()}
        selectRows={(contacts) => contacts}
        getKey={({ id }) => id}
        getName={({ role, name }) => joinDetails(role, name)}
        columns={[
          { header: 'Role', getText: ({ role }) => role, format: 'long' },
          { header: 'Name', getText: ({ name }) => name, format: 'long' },
          { header: 'Committee', getText: ({ committee }) => committee, format: 'long' },
          { header: 'Phone', getText: ({ phone }) => phone },
          { header: 'E-mail', getText: ({ email }) => email },
        ]}
        create={{
          fields,
          description: 'Give a phone number, an e-mail address or both.',
          initialValues: { sortOrder: 0 },
          save: (contactInput) => createContact({ contactInput }),
        }}
        update={{
          fields,
          save: (contactInput, { id }) => updateContact({ contactId: id, contactInput }),
        }}
        remove={{
          consequence: 'It leaves every phone.',
          save: ({ id }) => deleteContact({ contactId: id }),
        }}
      />
    </Page>
  );
}
