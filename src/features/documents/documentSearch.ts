import type { Document } from 'src/api/generated';
import type { TextSegment } from 'src/components/HighlightedText';
import { normalizeSearchText } from 'src/utils/text';

const HEADING_PREFIX = /^#+ +/;
const SNIPPET_LEAD_LENGTH = 40;
const SNIPPET_LENGTH = 200;

export interface DocumentBlock {
  type: 'title' | 'heading' | 'paragraph';
  text: string;
  /** The heading that a paragraph stands under. */
  heading?: string;
}

/** The title is block 0; each non-empty line of the body is one more. */
export function parseBlocks({ title, body }: Pick<Document, 'title' | 'body'>): DocumentBlock[] {
  const blocks: DocumentBlock[] = [{ type: 'title', text: title.normalize('NFC') }];
  let heading: string | undefined;
  for (const line of body.normalize('NFC').split(/[\r\n]+/)) {
    const text = line.trim();
    if (HEADING_PREFIX.test(text)) {
      heading = text.replace(HEADING_PREFIX, '');
      blocks.push({ type: 'heading', text: heading });
    } else if (text) {
      blocks.push({ type: 'paragraph', text, heading });
    }
  }
  return blocks;
}

/** Drops case, accents and curly apostrophes, and keeps each character at its index. */
function foldText(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/[\u0080-\uffff]/g, (character) => normalizeSearchText(character)[0] ?? ' ')
    .toLowerCase();
}

export function parseSearchTerms(searchText: string): string[] {
  return [...new Set(foldText(searchText.normalize('NFC')).match(/[^\s"“”]+/g))];
}

/** A paragraph matches if it has one term, and it or its heading has each of the others. */
export function findMatchingIndexes(
  blocks: readonly DocumentBlock[],
  terms: readonly string[],
): number[] {
  return blocks.flatMap(({ text, heading = '' }, index) => {
    const foldedText = foldText(text);
    const missingTerms = terms.filter((term) => !foldedText.includes(term));
    const isMatch =
      missingTerms.length < terms.length &&
      missingTerms.every((term) => foldText(heading).includes(term));
    return isMatch ? [index] : [];
  });
}

export function highlightTerms(text: string, terms: readonly string[]): TextSegment[] {
  if (terms.length === 0) return [{ text, isMatch: false }];

  const alternatives = [...terms]
    .sort((first, second) => second.length - first.length)
    .map((term) => term.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  // With a capture group, `split` puts the matches at the odd indexes.
  const parts = foldText(text).split(new RegExp(`(${alternatives.join('|')})`));
  let offset = 0;
  return parts
    .map((part, index) => {
      offset += part.length;
      return { text: text.slice(offset - part.length, offset), isMatch: index % 2 === 1 };
    })
    .filter((segment) => segment.text !== '');
}

/** The part of `text` that starts a few words before its first match. */
export function createSnippet(text: string, terms: readonly string[]): string {
  const [firstSegment] = highlightTerms(text, terms);
  const matchIndex = firstSegment?.isMatch ? 0 : (firstSegment?.text.length ?? 0);
  const start =
    matchIndex > SNIPPET_LEAD_LENGTH
      ? text.lastIndexOf(' ', matchIndex - SNIPPET_LEAD_LENGTH) + 1
      : 0;
  const end = Math.max(start, matchIndex) + SNIPPET_LENGTH;
  return `${start > 0 ? '…' : ''}${text.slice(start, end)}${end < text.length ? '…' : ''}`;
}
