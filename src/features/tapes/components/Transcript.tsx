import type { FlashListRef } from '@shopify/flash-list';
import Captions from 'lucide-react-native/icons/captions';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import type { Cue, Tape } from 'src/api/generated';
import { Button } from 'src/components/Button';
import { EmptyState } from 'src/components/EmptyState';
import { ListContent } from 'src/components/ScrollContent';
import { Text } from 'src/components/Text';
import { Touchable } from 'src/components/Touchable';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { createStylesHook } from 'src/theme/theme';

import { findCurrentCueIndex } from '../cues';
import { isActivePhase, selectTapePhase, selectTapePosition } from '../playbackSlice';
import { seekTape } from '../playbackThunks';
import { formatPlaybackTime } from '../tapeText';

/** How far down the viewport the current line is kept. */
const CURRENT_LINE_VIEW_POSITION = 0.35;

interface TranscriptProps {
  tape: Tape;
  /** The line to mark until the tape is in the player. */
  startMs: number | undefined;
}

export function Transcript({ tape, startMs }: TranscriptProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<Cue>>(null);
  const [isListReady, setIsListReady] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const isActive = useAppSelector((state) => isActivePhase(selectTapePhase(state, tape.id)));
  const currentIndex = useAppSelector((state) => {
    const positionMs = selectTapePosition(state, tape.id) ?? startMs;
    return positionMs === undefined ? -1 : findCurrentCueIndex(tape.cues, positionMs);
  });

  useEffect(() => {
    if (!isListReady || !isFollowing || currentIndex < 0) return;
    void listRef.current?.scrollToIndex({
      index: currentIndex,
      viewPosition: CURRENT_LINE_VIEW_POSITION,
      animated: true,
    });
  }, [isListReady, isFollowing, currentIndex]);

  return (
    <View style={styles.container}>
      <ListContent
        ref={listRef}
        data={tape.cues}
        ListEmptyComponent={
          <EmptyState
            icon={Captions}
            title="No transcript"
            message="This tape was posted without text. Press play to hear it."
          />
        }
        onLoad={() => setIsListReady(true)}
        onScrollBeginDrag={() => setIsFollowing(false)}
        renderItem={({ item, index }) => (
          <TranscriptLine
            cue={item}
            isCurrent={index === currentIndex}
            isDimmed={isActive && index !== currentIndex}
            onPress={() => {
              dispatch(seekTape(tape, item.startMs));
              setIsFollowing(true);
            }}
          />
        )}
      />
      {isActive && !isFollowing && currentIndex >= 0 && (
        <Button
          isCompact
          icon={LocateFixed}
          label="Follow the tape"
          onPress={() => setIsFollowing(true)}
          style={styles.followButton}
        />
      )}
    </View>
  );
}

interface TranscriptLineProps {
  cue: Cue;
  isCurrent: boolean;
  isDimmed: boolean;
  onPress: () => void;
}

function TranscriptLine({ cue, isCurrent, isDimmed, onPress }: TranscriptLineProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-selected={isCurrent}
      accessibilityHint="Moves the tape to this line"
      onPress={onPress}
      style={[styles.line, isCurrent && styles.currentLine]}
    >
      <Text variant="caption" color={isCurrent ? 'accent' : 'textMuted'} isTabular>
        {formatPlaybackTime(cue.startMs)}
      </Text>
      <Text
        color={isDimmed ? 'textMuted' : 'text'}
        style={[styles.lineText, isCurrent && styles.currentText]}
      >
        {cue.text}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  container: { flex: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  currentLine: { backgroundColor: colors.accentSubtle },
  lineText: { flex: 1, fontSize: 18, lineHeight: 26 },
  currentText: { fontWeight: '600' },
  followButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
}));
