import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import type { Document } from 'src/api/generated';
import { HighlightedText } from 'src/components/HighlightedText';
import { IconButton } from 'src/components/IconButton';
import { SearchField } from 'src/components/SearchField';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { useDebouncedValue } from 'src/hooks/useDebouncedValue';
import { createStylesHook } from 'src/theme/theme';
import { formatDateWithYear } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';

import { findPartIndex, listPartStartIndexes } from '../documentParts';
import {
  type DocumentBlock,
  findMatchingIndexes,
  highlightTerms,
  parseBlocks,
  parseSearchTerms,
} from '../documentSearch';

/** Leaves the lines before a match in view. */
const MATCH_TOP_OFFSET = 80;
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
  const scrollViewRef = useRef<ScrollView>(null);
  const [typedText, setTypedText] = useState(initialSearchText);
  const [chosenIndex, setChosenIndex] = useState(initialBlockIndex);
  const searchText = useDebouncedValue(typedText);

  const blocks = useMemo(() => parseBlocks(document), [document]);
  const terms = useMemo(() => parseSearchTerms(searchText), [searchText]);
  const matchingIndexes = useMemo(() => findMatchingIndexes(blocks, terms), [blocks, terms]);
  const matchPosition = Math.max(0, matchingIndexes.indexOf(chosenIndex ?? -1));
  const currentIndex = matchingIndexes[matchPosition];

  const partStartIndexes = useMemo(() => listPartStartIndexes(blocks), [blocks]);
  const [shownBlockIndex, setShownBlockIndex] = useState(0);
  const [followedIndex, setFollowedIndex] = useState<number>();
  if (currentIndex !== followedIndex) {
    setFollowedIndex(currentIndex);
    if (currentIndex !== undefined) setShownBlockIndex(currentIndex);
  }
  const partIndex = findPartIndex(partStartIndexes, shownBlockIndex);
  const partStartIndex = partStartIndexes[partIndex] ?? 0;

  const scrollToMatch = ({ nativeEvent }: LayoutChangeEvent): void =>
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - MATCH_TOP_OFFSET),
      animated: false,
    });

  const stepMatch = (step: 1 | -1): void =>
    setChosenIndex(matchingIndexes.at((matchPosition + step) % matchingIndexes.length));

  const renderBlock = (block: DocumentBlock, index: number): ReactElement => (
    <View
      // A block mounts anew when it becomes the current match, so that it reports its position.
      key={index === currentIndex ? `match:${index}` : index}
      onLayout={index === currentIndex ? scrollToMatch : undefined}
      style={[styles.block, styles[block.type]]}
    >
      {index === currentIndex && <View style={styles.currentMarker} />}
      <HighlightedText
        role={block.type === 'paragraph' ? undefined : 'heading'}
        variant={BLOCK_VARIANTS[block.type]}
        isTabular={false}
        selectable
        segments={highlightTerms(block.text, terms)}
      />
      {block.type === 'title' && (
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
      <ScrollView
        key={partIndex}
        ref={scrollViewRef}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {banner}
        {blocks
          .slice(partStartIndex, partStartIndexes[partIndex + 1])
          .map((block, offset) => renderBlock(block, partStartIndex + offset))}
      </ScrollView>
      {partStartIndexes.length > 1 && (
        <PartStepper
          partIndex={partIndex}
          partCount={partStartIndexes.length}
          onChange={(index) => setShownBlockIndex(partStartIndexes[index] ?? 0)}
        />
      )}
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

interface PartStepperProps {
  partIndex: number;
  partCount: number;
  onChange: (partIndex: number) => void;
}

function PartStepper({ partIndex, partCount, onChange }: PartStepperProps): ReactNode {
  const styles = useStyles();

  return (
    <Row justify="space-between" style={styles.partStepper}>
      <IconButton
        icon={ChevronLeft}
        label="Previous part"
        isDisabled={partIndex === 0}
        onPress={() => onChange(partIndex - 1)}
      />
      <Text variant="bodyStrong" aria-live="polite" isTabular>
        Part {partIndex + 1} of {partCount}
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Next part"
        isDisabled={partIndex === partCount - 1}
        onPress={() => onChange(partIndex + 1)}
      />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  partStepper: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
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
