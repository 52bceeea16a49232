import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from 'src/theme/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  fill: { height: '100%', borderRadius: 4, backgroundColor: colors.accentFill },
}));
