import type { ReactNode } from 'react';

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

export function SummaryBar({ items }: { items: { label: string; value: string }[] }): ReactNode {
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
