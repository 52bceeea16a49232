import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { Document } from 'src/api/generated';
import type { QueryState } from 'src/api/queryState';
import { EmptyState } from 'src/components/EmptyState';
import { createGroupedListProps, type RowGroup } from 'src/components/groupedRows';
import { HighlightedText } from 'src/components/HighlightedText';
import { QueryList } from 'src/components/QueryList';
import { Touchable } from 'src/components/Touchable';
import { spacing } from 'src/theme/tokens';
import { formatCount } from 'src/utils/text';

import {
  createSnippet,
  type DocumentBlock,
  findMatchingIndexes,
  highlightTerms,
  parseBlocks,
  parseSearchTerms,
} from '../documentSearch';

interface Match {
  id: string;
  documentId: string;
  blockIndex: number;
  block: DocumentBlock;
}

function groupMatches(documents: readonly Document[], terms: string[]): RowGroup<Match>[] {
  return documents.flatMap((document) => {
    const blocks = parseBlocks(document);
    const rows = findMatchingIndexes(blocks, terms).map((blockIndex) => ({
      id: `${document.id}:${blockIndex}`,
      documentId: document.id,
      blockIndex,
      block: blocks[blockIndex] as DocumentBlock,
    }));
    const detail = formatCount(rows.length, 'match', 'matches');
    return rows.length > 0 ? [{ key: document.id, title: document.title, detail, rows }] : [];
  });
}

interface DocumentSearchResultsProps {
  query: QueryState<Document[]>;
  searchText: string;
  onClear: () => void;
}

export function DocumentSearchResults({
  query,
  searchText,
  onClear,
}: DocumentSearchResultsProps): ReactNode {
  const navigation = useNavigation();
  const documents = query.currentData;
  const terms = useMemo(() => parseSearchTerms(searchText), [searchText]);
  const groups = useMemo(() => groupMatches(documents ?? [], terms), [documents, terms]);

  const renderMatch = ({ documentId, blockIndex, block }: Match): ReactNode => (
    <Touchable
      style={styles.match}
      onPress={() => navigation.navigate('Document', { documentId, searchText, blockIndex })}
    >
      {block.heading !== undefined && (
        <HighlightedText
          variant="label"
          color="textMuted"
          numberOfLines={1}
          segments={highlightTerms(block.heading, terms)}
        />
      )}
      <HighlightedText
        variant={block.type === 'paragraph' ? 'body' : 'bodyStrong'}
        numberOfLines={4}
        segments={highlightTerms(createSnippet(block.text, terms), terms)}
      />
    </Touchable>
  );

  return (
    <QueryList
      // A new search starts at the top of its results.
      key={searchText}
      query={query}
      subject="Rules"
      keyboardDismissMode="on-drag"
      emptyState={
        <EmptyState
          icon={SearchX}
          title="No matches"
          message="Try fewer words, or a shorter form of the word."
          action={{ label: 'Show all documents', variant: 'secondary', onPress: onClear }}
        />
      }
      {...createGroupedListProps(groups, renderMatch)}
    />
  );
}

const styles = StyleSheet.create({
  match: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
