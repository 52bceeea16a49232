import type { ReactNode } from 'react';

import { formatInteger } from 'src/utils/text';

interface SummaryCardProps {
  label: string;
  badge?: ReactNode;
  figure: ReactNode;
  caption?: ReactNode;
  children?: ReactNode;
}

export function SummaryCard({
  label,
  badge,
  figure,
  caption,
  children,
}: SummaryCardProps): ReactNode {
  return (
    <section className="card summary-card" aria-label={label}>
      <div className="row spread">
        <span className="caption">{label}</span>
        {badge}
      </div>
      <div className="figure">{figure}</div>
      {caption && <p className="caption">{caption}</p>}
      {children}
    </section>
  );
}

interface SummaryBarItem {
  label: string;
  value: string;
}

export function createCountItem(count: number, singularLabel: string): SummaryBarItem {
  return { label: count === 1 ? singularLabel : `${singularLabel}s`, value: formatInteger(count) };
}

export function SummaryBar({ items }: { items: SummaryBarItem[] }): ReactNode {
  return (
    <dl className="summary-bar">
      {items.map(({ label, value }) => (
        <div key={label}>
          <dt className="caption">{label}</dt>
          <dd className="value">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
