import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from 'src/components/EmptyState';
import { Screen } from 'src/components/Screen';
import { SearchField } from 'src/components/SearchField';
import { Column } from 'src/components/Stack';
import { ArchiveFilterBar } from 'src/features/archive/components/ArchiveFilterBar';
import { ArchiveResults } from 'src/features/archive/components/ArchiveResults';
import { type ArchiveFilters, useArchiveSearch } from 'src/features/archive/useArchiveSearch';
import type { RootScreenProps } from 'src/navigation/routes';
import { spacing } from 'src/theme/tokens';

export function ArchiveScreen({ route }: RootScreenProps<'Archive'>): ReactNode {
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<ArchiveFilters>(route.params ?? {});
  const search = useArchiveSearch(text, filters);

  function clearSearch(): void {
    setText('');
    setFilters({});
  }

  const emptyState =
    text.trim() || Object.values(filters).some(Boolean) ? (
      <EmptyState
        icon={SearchX}
        title="No results"
        message="No final board or tape matches. Try fewer words or more dates."
        action={{ label: 'Start over', variant: 'secondary', onPress: clearSearch }}
      />
    ) : (
      <EmptyState
        icon={Archive}
        title="Nothing here yet"
        message="Every final board and tape is kept here once it is posted."
      />
    );

  return (
    <Screen title="Archive">
      <Column gap="md" style={styles.controls}>
        <SearchField
          aria-label="Ship, job or words on a tape"
          placeholder="Ship, job or words"
          maxLength={100}
          value={text}
          onChangeText={setText}
        />
        <ArchiveFilterBar filters={filters} onChange={setFilters} />
      </Column>
      <ArchiveResults search={search} emptyState={emptyState} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
