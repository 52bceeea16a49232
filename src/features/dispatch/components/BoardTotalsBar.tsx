import type { ReactNode } from 'react';

import type { Board } from 'src/api/generated';
import { SummaryBar, type SummaryBarItem } from 'src/components/SummaryCard';
import { formatInteger, formatSignedInteger } from 'src/utils/text';

import { calculateBoardTotals } from '../boardSummary';

export function BoardTotalsBar({ board }: { board: Board }): ReactNode {
  const { headcount, shipCount, changeSinceEarly } = calculateBoardTotals(board);
  const terminalCount = new Set(board.jobs.map((job) => job.terminalId)).size;
  const lastItem: SummaryBarItem =
    changeSinceEarly === null
      ? { label: 'Terminals', value: String(terminalCount) }
      : {
          label: 'Since early',
          value: formatSignedInteger(changeSinceEarly),
          color: changeSinceEarly < 0 ? 'warning' : 'success',
        };

  return (
    <SummaryBar
      items={[
        { label: 'Jobs', value: formatInteger(headcount) },
        { label: 'Ships', value: String(shipCount) },
        lastItem,
      ]}
    />
  );
}
