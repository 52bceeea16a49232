// A spreadsheet runs a cell that starts with one of these characters, unless an apostrophe precedes
// it. Text that already has such apostrophes gets one more, so that unescaping is exact.
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
