import ContactRound from 'lucide-react-native/icons/contact-round';
import type { ReactNode } from 'react';

import { api } from 'src/api/generated';
import { EmptyState } from 'src/components/EmptyState';
import { createGroupedListProps } from 'src/components/groupedRows';
import { QueryList } from 'src/components/QueryList';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import { groupBy } from 'src/utils/collections';

import { ContactRow } from './ContactRow';

export function ContactList(): ReactNode {
  const query = useCachedQuery(api.endpoints.listContacts, undefined);
  const contactsByCommittee = groupBy(query.currentData ?? [], (contact) => contact.committee);
  const groups = [...contactsByCommittee].map(([title, rows]) => ({ key: title, title, rows }));

  return (
    <QueryList
      query={query}
      subject="Contacts"
      emptyState={
        <EmptyState
          icon={ContactRound}
          title="No contacts yet"
          message="Officers and committees show here once they are posted."
          action={{
            label: 'Check again',
            variant: 'secondary',
            onPress: query.refetch,
            isLoading: query.isFetching,
          }}
        />
      }
      {...createGroupedListProps(groups, (contact) => <ContactRow contact={contact} />)}
    />
  );
}
