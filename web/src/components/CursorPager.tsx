import { type ReactNode, useState } from 'react';

import { Stepper } from './Stepper';

export interface CursorPaging<Cursor> {
  /** Undefined on the first page. */
  cursor: Cursor | undefined;
  /** The cursors of the pages after the first, up to the current one. */
  cursors: Cursor[];
  setCursors: (cursors: Cursor[]) => void;
}

export function useCursorPaging<Cursor>(): CursorPaging<Cursor> {
  const [cursors, setCursors] = useState<Cursor[]>([]);
  return { cursor: cursors.at(-1), cursors, setCursors };
}

interface CursorPagerProps<Cursor> {
  paging: CursorPaging<Cursor>;
  nextCursor: Cursor | null | undefined;
}

export function CursorPager<Cursor>({
  paging: { cursors, setCursors },
  nextCursor,
}: CursorPagerProps<Cursor>): ReactNode {
  const hasNextPage = nextCursor !== null && nextCursor !== undefined;
  if (cursors.length === 0 && !hasNextPage) return null;

  return (
    <div className="row end">
      <Stepper
        label={`Page ${cursors.length + 1}`}
        unit="page"
        onPrevious={cursors.length > 0 ? () => setCursors(cursors.slice(0, -1)) : undefined}
        onNext={hasNextPage ? () => setCursors([...cursors, nextCursor]) : undefined}
      />
    </div>
  );
}
