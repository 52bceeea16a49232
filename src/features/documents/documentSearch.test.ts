import {
  createSnippet,
  findMatchingIndexes,
  highlightTerms,
  parseBlocks,
  parseSearchTerms,
} from './documentSearch';

const BLOCKS = parseBlocks({
  title: 'Safety code',
  body: '# Lashing\r\nWork in pairs.\r\n\r\nWear gloves.\n# Gangways\nCheck the net. Wear a vest.',
});

function listMatches(searchText) {
  return findMatchingIndexes(BLOCKS, parseSearchTerms(searchText)).map(
    (index) => BLOCKS[index].text,
  );
}

function markMatches(text, searchText) {
  return highlightTerms(text, parseSearchTerms(searchText))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test('a body splits into headings and paragraphs', () => {
  expect(BLOCKS.map((block) => block.type).join(' ')).toBe(
    'title heading paragraph paragraph heading paragraph',
  );
});

test('a search finds every paragraph with the word', () => {
  expect(listMatches('WEAR')).toEqual(['Wear gloves.', 'Check the net. Wear a vest.']);
});

test('a second word may stand in the heading', () => {
  expect(listMatches('lashing wear')).toEqual(['Wear gloves.']);
});

test('a word of a heading finds the heading alone', () => {
  expect(listMatches('lashing')).toEqual(['Lashing']);
});

test('a search finds a title', () => {
  expect(listMatches('safety')).toEqual(['Safety code']);
});

test('a blank search finds nothing', () => {
  expect(listMatches(' "" ')).toEqual([]);
});

test.each([
  ['César Chávez Day', 'chavez', 'César [Chávez] Day'],
  ['A worker’s pick', "worker's", 'A [worker’s] pick'],
  ['İ 🚢 lashing', 'lash', 'İ 🚢 [lash]ing'],
  ['Rule 4.1 (a), not 431', '4.1 (a)', 'Rule [4.1] [(a)], not 431'],
  ['Overtime is over', 'over overtime', '[Overtime] is [over]'],
])('in "%s", "%s" is highlighted as "%s"', (text, searchText, expectedText) => {
  expect(markMatches(text, searchText)).toBe(expectedText);
});

test('a snippet starts at a word shortly before the match', () => {
  const text = `${'one two three '.repeat(20)}hoot ends.`;

  expect(createSnippet(text, ['hoot'])).toBe(
    '…one two three one two three one two three hoot ends.',
  );
});
