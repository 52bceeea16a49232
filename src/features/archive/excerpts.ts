import type { Excerpt, ExcerptField, TextSegment } from 'src/api/generated';
import { formatShipName } from 'src/utils/shipName';

function formatSegments({ type, segments }: ExcerptField): TextSegment[] {
  if (type !== 'ship') return segments;
  // The name is formatted whole, because a highlight can start inside one of its words.
  const name = formatShipName(segments.map((segment) => segment.text).join(''));
  let endIndex = 0;
  return segments.map(({ text, isMatch }) => {
    endIndex += text.length;
    return { text: name.slice(endIndex - text.length, endIndex), isMatch };
  });
}

/** One line of text, such as "14 × Lasher · Ever Kestrel", with its matches marked. */
export function listExcerptSegments({ fields, headcount }: Excerpt): TextSegment[] {
  const prefix = headcount === null ? '' : `${headcount} × `;
  return fields.flatMap((field, index) => [
    { text: index === 0 ? prefix : ' · ', isMatch: false },
    ...formatSegments(field),
  ]);
}
