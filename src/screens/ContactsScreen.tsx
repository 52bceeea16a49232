import type { ReactNode } from 'react';

import { Screen } from 'src/components/Screen';
import { ContactList } from 'src/features/contacts/components/ContactList';

export function ContactsScreen(): ReactNode {
  return (
    <Screen title="Contacts">
      <ContactList />
    </Screen>
  );
}
