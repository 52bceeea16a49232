import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { LOGO_PATHS, LOGO_STROKE_WIDTH } from 'src/theme/logo';
import { useTheme } from 'src/theme/theme';

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={colors.accentFill} />
      <Path
        d={LOGO_PATHS.join(' ')}
        fill="none"
        stroke={colors.onAccentFill}
        strokeWidth={LOGO_STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
