const COVERED_SCREEN_RULE = `[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}`;

/**
 * On a phone a covered screen keeps its layout. In a browser the navigator removes it, so a list
 * measures every row as zero high and mounts all of them.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = COVERED_SCREEN_RULE;
  document.head.append(style);
}
