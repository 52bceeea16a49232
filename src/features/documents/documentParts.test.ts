import { findPartIndex, listPartStartIndexes } from './documentParts';

function createBlocks(blockCount, headingIndexes) {
  return Array.from({ length: blockCount }, (_, index) => ({
    type: headingIndexes.includes(index) ? 'heading' : 'paragraph',
    text: 'Text',
  }));
}

test('a short document is one part', () => {
  expect(listPartStartIndexes(createBlocks(50, [10, 30]))).toEqual([0]);
});

test('a long document splits at a heading', () => {
  expect(listPartStartIndexes(createBlocks(150, [30, 70, 100]))).toEqual([0, 70]);
});

test('a long document without headings splits every 120 blocks', () => {
  expect(listPartStartIndexes(createBlocks(250, []))).toEqual([0, 120, 240]);
});

test.each([
  [69, 0],
  [70, 1],
])('block %i is in part %i', (blockIndex, expectedPartIndex) => {
  expect(findPartIndex([0, 70], blockIndex)).toBe(expectedPartIndex);
});
