import { normalizeSearchText } from './text';

/** Shipping lines' initials and Roman numerals, which stay in capitals. */
const CAPITALS_PATTERN = /^([^AEIOUY]+|[IVX]+|ONE|YM|NYK|MOL|OOCL|APL|CMA|COSCO|ZIM|TOTE)$/;

/** AIS and the schedules write names in capitals: "YM TRILLION" gives "YM Trillion". */
export function formatShipName(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name.replace(/[^\s./-]+/g, (word) =>
    CAPITALS_PATTERN.test(word) ? word : word[0] + word.slice(1).toLowerCase(),
  );
}

/** The key under which spellings are one ship: "M/V Ever-Lucid" and "EVER LUCID" are equal. */
export function normalizeShipName(name: string): string {
  return normalizeSearchText(name)
    .replace(/^m[/.]?v(\.\s*|\s+)/, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}
