import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface PageProps {
  title: string;
  description?: ReactNode;
  parent?: { label: string; path: string };
  actions?: ReactNode;
  isNarrow?: boolean;
  children: ReactNode;
}

export function Page({
  title,
  description,
  parent,
  actions,
  isNarrow,
  children,
}: PageProps): ReactNode {
  return (
    <div className={isNarrow ? 'page page-narrow' : 'page'}>
      <title>{`${title} · Tideflats`}</title>
      <header className="page-header">
        <div className="page-heading">
          {parent && (
            <Link className="back-link" to={parent.path}>
              <ChevronLeft size={16} />
              {parent.label}
            </Link>
          )}
          <h1>{title}</h1>
          {description && <p className="muted">{description}</p>}
        </div>
        {actions && <div className="row">{actions}</div>}
      </header>
      {children}
    </div>
  );
}

interface SectionProps {
  title: ReactNode;
  detail?: ReactNode;
  children: ReactNode;
}

export function Section({ title, detail, children }: SectionProps): ReactNode {
  return (
    <section className="section">
      <div className="section-header">
        <h2>{title}</h2>
        {detail && <span className="caption">{detail}</span>}
      </div>
      {children}
    </section>
  );
}
