import { createBoard, createJob } from 'src/testing/boardFixtures';

import { calculateBoardTotals } from './boardSummary';

test('spellings of one ship count once', () => {
  const vesselNames = ['EVER LUCID', 'Ever-Lucid', 'M/V Ever Lucid', null];
  const board = createBoard({ jobs: vesselNames.map((vesselName) => createJob({ vesselName })) });

  expect(calculateBoardTotals(board).shipCount).toBe(1);
});
