import Slider from '@react-native-community/slider';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { TapeSummary } from 'src/api/generated';
import { Banner } from 'src/components/Banner';
import { Icon, type IconComponent } from 'src/components/Icon';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { Touchable } from 'src/components/Touchable';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { createStylesHook, useTheme } from 'src/theme/theme';
import { MIN_TOUCH_SIZE } from 'src/theme/tokens';

import { selectPlaybackRate, selectTapePhase, selectTapePosition } from '../playbackSlice';
import { cyclePlaybackRate, playTape, seekTape } from '../playbackThunks';
import { formatPlaybackTime } from '../tapeText';
import { PlayButton } from './PlayButton';

const SKIP_SECONDS = 15;
const ADJUSTMENT_MS = 5000;
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PlayerControlsProps {
  tape: TapeSummary;
  /** The position shown until the tape is in the player. */
  startMs: number;
}

export function PlayerControls({ tape, startMs }: PlayerControlsProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const rate = useAppSelector(selectPlaybackRate);
  const hasFailed = useAppSelector((state) => selectTapePhase(state, tape.id) === 'failed');
  const positionMs = useAppSelector((state) => selectTapePosition(state, tape.id)) ?? startMs;
  const seekTo = (targetMs: number): void => dispatch(seekTape(tape, targetMs));

  return (
    <Column gap="xs">
      {hasFailed && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message="The audio did not load. Check your signal."
          action={{ label: 'Retry', onPress: () => dispatch(playTape(tape)) }}
        />
      )}
      <Scrubber positionMs={positionMs} durationMs={tape.durationMs} onSeek={seekTo} />
      <Row justify="space-between">
        <Touchable
          aria-label={`Speed: ${rate} times`}
          onPress={() => dispatch(cyclePlaybackRate())}
          style={[styles.sideSlot, styles.rateButton]}
        >
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.2} isTabular>
            {rate}×
          </Text>
        </Touchable>
        <SkipButton
          icon={RotateCcw}
          label={`Back ${SKIP_SECONDS} seconds`}
          onPress={() => seekTo(positionMs - SKIP_SECONDS * 1000)}
        />
        <PlayButton tape={tape} size={68} startMs={startMs} />
        <SkipButton
          icon={RotateCw}
          label={`Forward ${SKIP_SECONDS} seconds`}
          onPress={() => seekTo(positionMs + SKIP_SECONDS * 1000)}
        />
        <View style={styles.sideSlot} />
      </Row>
    </Column>
  );
}

interface ScrubberProps {
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
}

function Scrubber({ positionMs, durationMs, onSeek }: ScrubberProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  // During a drag the slider's `value` stays at `originMs`, or playback would pull the thumb back.
  const [drag, setDrag] = useState<{ originMs: number; targetMs: number } | null>(null);
  const shownMs = drag?.targetMs ?? positionMs;

  // A screen reader adjusts this wrapper, because the native slider reports only drags as complete.
  return (
    <View
      accessible
      // `role="slider"` does not set the adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label="Position"
      aria-valuetext={`${formatPlaybackTime(shownMs)} of ${formatPlaybackTime(durationMs)}`}
      accessibilityActions={ADJUSTMENT_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onSeek(positionMs + (actionName === 'increment' ? ADJUSTMENT_MS : -ADJUSTMENT_MS))
      }
    >
      <Slider
        importantForAccessibility="no"
        tapToSeek
        value={drag?.originMs ?? positionMs}
        maximumValue={durationMs}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        onSlidingStart={() => setDrag({ originMs: positionMs, targetMs: positionMs })}
        onValueChange={(targetMs) => setDrag((current) => current && { ...current, targetMs })}
        onSlidingComplete={(targetMs) => {
          onSeek(targetMs);
          setDrag(null);
        }}
        style={styles.slider}
      />
      <Row justify="space-between" pointerEvents="none" style={styles.times}>
        <Text variant="caption" color="textMuted" isTabular>
          {formatPlaybackTime(shownMs)}
        </Text>
        <Text variant="caption" color="textMuted" isTabular>
          −{formatPlaybackTime(durationMs - Math.floor(shownMs / 1000) * 1000)}
        </Text>
      </Row>
    </View>
  );
}

interface SkipButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

function SkipButton({ icon, label, onPress }: SkipButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.skipButton}>
      <Icon icon={icon} size={40} />
      <Text variant="small" allowFontScaling={false} style={styles.skipLabel}>
        {SKIP_SECONDS}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  slider: { height: MIN_TOUCH_SIZE, marginTop: -spacing.xs },
  times: { marginTop: -spacing.sm },
  sideSlot: { width: 60 },
  rateButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.border,
  },
  skipButton: { alignItems: 'center', justifyContent: 'center' },
  skipLabel: { position: 'absolute', fontWeight: '700' },
}));
