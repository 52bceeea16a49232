import type { DocumentBlock } from './documentSearch';

const MIN_PART_BLOCK_COUNT = 60;
const MAX_PART_BLOCK_COUNT = 120;

/**
 * The block indexes at which a long document is split into parts, at a heading where there is one.
 * A virtualised list only estimates the heights of paragraphs, so it cannot jump to a match.
 */
export function listPartStartIndexes(blocks: readonly DocumentBlock[]): number[] {
  const startIndexes = [0];
  blocks.forEach((block, index) => {
    const blockCount = index - (startIndexes.at(-1) ?? 0);
    const limit = block.type === 'heading' ? MIN_PART_BLOCK_COUNT : MAX_PART_BLOCK_COUNT;
    if (blockCount >= limit) startIndexes.push(index);
  });
  return startIndexes;
}

export function findPartIndex(startIndexes: readonly number[], blockIndex: number): number {
  return startIndexes.filter((startIndex) => startIndex <= blockIndex).length - 1;
}
