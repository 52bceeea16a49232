import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import HardHat from 'lucide-react-native/icons/hard-hat';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { api, type Document } from 'src/api/generated';
import type { QueryState } from 'src/api/queryState';
import { EmptyState } from 'src/components/EmptyState';
import { createGroupedListProps } from 'src/components/groupedRows';
import { ListRow } from 'src/components/ListRow';
import { QueryList } from 'src/components/QueryList';
import { SearchField } from 'src/components/SearchField';
import { Column } from 'src/components/Stack';
import { IconTile } from 'src/components/Tile';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import { useDebouncedValue } from 'src/hooks/useDebouncedValue';
import { spacing } from 'src/theme/tokens';
import { formatDateWithYear } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';

import { DOCUMENT_KIND_LABELS } from '../documentKinds';
import { DocumentSearchResults } from './DocumentSearchResults';

const ICONS_BY_KIND = { rule: BookOpen, contract: ScrollText, safety: HardHat };

/** All documents by kind, or the passages that match the search. */
export function DocumentList(): ReactNode {
  const query = useCachedQuery(api.endpoints.listDocuments, undefined);
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());

  return (
    <Column fill>
      {query.currentData?.length ? (
        <View style={styles.search}>
          <SearchField
            placeholder="Search rules"
            maxLength={100}
            value={typedText}
            onChangeText={setTypedText}
          />
        </View>
      ) : null}
      {typedText && searchText ? (
        <DocumentSearchResults
          query={query}
          searchText={searchText}
          onClear={() => setTypedText('')}
        />
      ) : (
        <DocumentsByKind query={query} />
      )}
    </Column>
  );
}

function DocumentsByKind({ query }: { query: QueryState<Document[]> }): ReactNode {
  const navigation = useNavigation();
  const groups = Object.entries(DOCUMENT_KIND_LABELS)
    .map(([kind, label]) => ({
      key: kind,
      title: label,
      rows: query.currentData?.filter((document) => document.kind === kind) ?? [],
    }))
    .filter(({ rows }) => rows.length > 0);

  return (
    <QueryList
      query={query}
      subject="Rules"
      emptyState={
        <EmptyState
          icon={BookOpen}
          title="No rules yet"
          message="Working rules, contract references and the safety code show here once posted."
          action={{
            label: 'Check again',
            variant: 'secondary',
            onPress: query.refetch,
            isLoading: query.isFetching,
          }}
        />
      }
      {...createGroupedListProps(groups, (document) => (
        <ListRow
          leading={<IconTile icon={ICONS_BY_KIND[document.kind]} />}
          title={document.title}
          subtitle={`Updated ${formatDateWithYear(getPortDate(document.updatedAt))}`}
          onPress={() => navigation.navigate('Document', { documentId: document.id })}
        />
      ))}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
