import type { ReactNode } from 'react';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. A larger value shows a full bar. */
  fraction: number;
  children?: ReactNode;
}

export function ProgressBar({ label, fraction, children }: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(fraction, 1) * 100);

  return (
    <div className="progress" role="progressbar" aria-label={label} aria-valuenow={percent}>
      <div className="progress-fill" style={{ width: `${percent}%` }} />
      {children}
    </div>
  );
}
