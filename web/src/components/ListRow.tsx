import { ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';

interface ListRowProps {
  /** The content of the tile at the start of the row. */
  tile?: ReactNode;
  title: ReactNode;
  subtitle?: ReactNode;
  trailing?: ReactNode;
  /** A caption under `trailing`. */
  detail?: string;
  isSelected?: boolean;
  onClick?: () => void;
}

/** A row of a `card list`. */
export function ListRow({
  tile,
  title,
  subtitle,
  trailing,
  detail,
  isSelected,
  onClick,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {tile !== undefined && <span className="tile">{tile}</span>}
      <span className="list-row-title">{title}</span>
      {subtitle && <span className="caption list-row-subtitle">{subtitle}</span>}
      {trailing && <span className="list-row-trailing">{trailing}</span>}
      {detail && <span className="caption list-row-detail">{detail}</span>}
    </>
  );

  if (!onClick) return <div className="list-row">{content}</div>;
  return (
    <button type="button" className="list-row" aria-current={isSelected} onClick={onClick}>
      {content}
      <ChevronRight className="muted list-row-chevron" size={18} />
    </button>
  );
}
