import { listExcerptSegments } from './excerpts';

test('a job line reads as headcount, title and ship, and keeps its match', () => {
  const segments = listExcerptSegments({
    headcount: 14,
    startMs: null,
    fields: [
      { type: 'jobTitle', segments: [{ text: 'Lasher', isMatch: false }] },
      {
        type: 'ship',
        segments: [
          { text: 'EVER ', isMatch: false },
          { text: 'KESTREL', isMatch: true },
        ],
      },
    ],
  });

  const markedText = segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
  expect(markedText).toBe('14 × Lasher · Ever [Kestrel]');
});
