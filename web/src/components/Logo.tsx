import type { ReactNode } from 'react';

import { LOGO_PATHS, LOGO_STROKE_WIDTH } from 'src/theme/logo';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <svg className="logo" width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <rect width={64} height={64} rx={16} />
      <path d={LOGO_PATHS.join(' ')} strokeWidth={LOGO_STROKE_WIDTH} />
    </svg>
  );
}
