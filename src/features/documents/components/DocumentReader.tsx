import type { FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import type { Document } from 'src/api/generated';
import { HighlightedText } from 'src/components/HighlightedText';
import { IconButton } from 'src/components/IconButton';
import { ListContent } from 'src/components/ScrollContent';
import { SearchField } from 'src/components/SearchField';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { useDebouncedValue } from 'src/hooks/useDebouncedValue';
import { createStylesHook } from 'src/theme/theme';
import { formatDateWithYear } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';

import {
  type DocumentBlock,
  findMatchingIndexes,
  highlightTerms,
  parseBlocks,
  parseSearchTerms,
} from '../documentSearch';

const BLOCK_VARIANTS = { title: 'value', heading: 'row', paragraph: 'body' } as const;

interface DocumentReaderProps {
  document: Document;
  banner: ReactElement;
  initialSearchText?: string;
  initialBlockIndex?: number;
}

/** A document's text, with a search that steps from match to match. */
export function DocumentReader({
  document,
  banner,
  initialSearchText = '',
  initialBlockIndex,
}: DocumentReaderProps): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<DocumentBlock>>(null);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [typedText, setTypedText] = useState(initialSearchText);
  const [chosenIndex, setChosenIndex] = useState(initialBlockIndex);
  const searchText = useDebouncedValue(typedText);

  const blocks = useMemo(() => parseBlocks(document), [document]);
  const terms = useMemo(() => parseSearchTerms(searchText), [searchText]);
  const matchingIndexes = useMemo(() => findMatchingIndexes(blocks, terms), [blocks, terms]);
  const matchPosition = Math.max(0, matchingIndexes.indexOf(chosenIndex ?? -1));
  const currentIndex = matchingIndexes[matchPosition];

  useEffect(() => {
    if (!isListLoaded || currentIndex === undefined) return;
    void listRef.current?.scrollToIndex({ index: currentIndex, viewPosition: 0.2 });
  }, [isListLoaded, currentIndex]);

  const stepMatch = (step: 1 | -1): void =>
    setChosenIndex(matchingIndexes.at((matchPosition + step) % matchingIndexes.length));

  const renderBlock = ({ item, index }: { item: DocumentBlock; index: number }): ReactElement => (
    <View style={[styles.block, styles[item.type]]}>
      {index === currentIndex && <View style={styles.currentMarker} />}
      <HighlightedText
        role={item.type === 'paragraph' ? undefined : 'heading'}
        variant={BLOCK_VARIANTS[item.type]}
        isTabular={false}
        selectable
        segments={highlightTerms(item.text, terms)}
      />
      {item.type === 'title' && (
        <Text variant="caption" color="textMuted">
          Updated {formatDateWithYear(getPortDate(document.updatedAt))}
        </Text>
      )}
    </View>
  );

  return (
    <Column fill>
      <View style={styles.search}>
        <SearchField
          placeholder="Find in this document"
          maxLength={100}
          value={typedText}
          onChangeText={setTypedText}
        />
        {terms.length > 0 && (
          <MatchStepper
            position={matchPosition}
            matchCount={matchingIndexes.length}
            onStep={stepMatch}
          />
        )}
      </View>
      <ListContent
        ref={listRef}
        data={blocks}
        renderItem={renderBlock}
        getItemType={(block) => block.type}
        ListHeaderComponent={banner}
        keyboardDismissMode="on-drag"
        onLoad={() => setIsListLoaded(true)}
      />
    </Column>
  );
}

interface MatchStepperProps {
  position: number;
  matchCount: number;
  onStep: (step: 1 | -1) => void;
}

function MatchStepper({ position, matchCount, onStep }: MatchStepperProps): ReactNode {
  const isDisabled = matchCount < 2;

  return (
    <Row>
      <Column fill>
        <Text variant="label" color="textMuted" aria-live="polite" isTabular>
          {matchCount === 0 ? 'No matches' : `Match ${position + 1} of ${matchCount}`}
        </Text>
      </Column>
      <IconButton
        icon={ChevronUp}
        label="Previous match"
        isDisabled={isDisabled}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={ChevronDown}
        label="Next match"
        isDisabled={isDisabled}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  block: { gap: spacing.xs, paddingHorizontal: spacing.md },
  title: { marginTop: spacing.md, marginBottom: spacing.xs },
  heading: { marginTop: spacing.xl },
  paragraph: { marginTop: spacing.sm },
  currentMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
}));
