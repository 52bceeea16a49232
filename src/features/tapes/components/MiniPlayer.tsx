import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TapeSummary } from 'src/api/generated';
import { IconButton } from 'src/components/IconButton';
import { Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { Touchable } from 'src/components/Touchable';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { createStylesHook } from 'src/theme/theme';
import { MIN_TOUCH_SIZE } from 'src/theme/tokens';
import { formatDate } from 'src/utils/plainDate';
import { joinDetails } from 'src/utils/text';

import { selectPlaybackTape, selectTapePhase, selectTapePosition } from '../playbackSlice';
import { stopPlayback } from '../playbackThunks';
import { formatTapeTitle } from '../tapeText';
import { PlayButton } from './PlayButton';

/** Keeps a started tape within reach on other screens. */
export function MiniPlayer(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const tape = useAppSelector(selectPlaybackTape);
  const phase = useAppSelector((state) => tape && selectTapePhase(state, tape.id));
  if (!tape || phase === 'stopped' || phase === 'finished') return null;

  const title = formatTapeTitle(tape);
  const hasFailed = phase === 'failed';
  return (
    <View style={styles.player}>
      <ProgressLine tape={tape} />
      <Row gap="md" style={styles.row}>
        <PlayButton tape={tape} size={MIN_TOUCH_SIZE} />
        <Touchable
          aria-label={`Open ${title.toLowerCase()}`}
          onPress={() => navigation.navigate('Tape', { tapeId: tape.id })}
          style={styles.titles}
        >
          <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text
            variant="caption"
            color={hasFailed ? 'danger' : 'textMuted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {hasFailed
              ? 'The audio did not load'
              : joinDetails(tape.session, formatDate(tape.date))}
          </Text>
        </Touchable>
        <IconButton
          icon={X}
          label="Close player"
          size={20}
          color="textMuted"
          onPress={() => dispatch(stopPlayback())}
        />
      </Row>
    </View>
  );
}

function ProgressLine({ tape }: { tape: TapeSummary }): ReactNode {
  const styles = useStyles();
  const percent = useAppSelector((state) =>
    Math.min(100, Math.round((100 * (selectTapePosition(state, tape.id) ?? 0)) / tape.durationMs)),
  );
  return (
    <View style={styles.track}>
      <View style={[styles.progress, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  player: { backgroundColor: colors.surface },
  row: { paddingLeft: spacing.gutter, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  titles: { flex: 1, justifyContent: 'center' },
  track: { height: 2, backgroundColor: colors.border },
  progress: { height: 2, backgroundColor: colors.accent },
}));
