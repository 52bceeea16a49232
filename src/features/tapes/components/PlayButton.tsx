import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { TapeSummary } from 'src/api/generated';
import { Touchable } from 'src/components/Touchable';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { createStylesHook, useTheme } from 'src/theme/theme';

import { isActivePhase, selectTapePhase } from '../playbackSlice';
import { pausePlayback, playTape } from '../playbackThunks';

interface PlayButtonProps {
  tape: TapeSummary;
  size: number;
  /** Where playback starts if the tape is not in the player. */
  startMs?: number;
}

export function PlayButton({ tape, size, startMs }: PlayButtonProps): ReactNode {
  const styles = useStyles();
  const color = useTheme().colors.onAccentFill;
  const dispatch = useAppDispatch();
  const phase = useAppSelector((state) => selectTapePhase(state, tape.id));
  const isActive = isActivePhase(phase);
  const isWaiting = isActive && phase !== 'playing';
  const Glyph = isActive ? Pause : Play;

  return (
    <Touchable
      aria-label={isActive ? 'Pause' : 'Play'}
      aria-busy={isWaiting}
      onPress={() => dispatch(isActive ? pausePlayback() : playTape(tape, startMs))}
      style={[styles.button, { width: size, height: size }]}
    >
      {isWaiting ? (
        <ActivityIndicator color={color} />
      ) : (
        <Glyph size={size * 0.4} color={color} fill={color} aria-hidden />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radius }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
}));
