import type { ReactNode } from 'react';

import type { Tone } from 'src/theme/tokens';

interface PillProps {
  tone?: Tone;
  hasDot?: boolean;
  children: ReactNode;
}

export function Pill({ tone = 'neutral', hasDot, children }: PillProps): ReactNode {
  return (
    <span className="pill" data-tone={tone}>
      {hasDot && <ColorDot />}
      {children}
    </span>
  );
}

export function ColorDot({ color }: { color?: string }): ReactNode {
  return <span className="color-dot" style={{ color }} />;
}

export function TerminalLabel({
  terminal,
}: {
  terminal: { name: string; color: string } | undefined;
}): ReactNode {
  if (!terminal) return '—';
  return (
    <span className="dot-label">
      <ColorDot color={terminal.color} />
      {terminal.name}
    </span>
  );
}
