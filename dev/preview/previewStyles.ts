import { colorsByScheme } from 'src/theme/tokens';

const RULES = [
  // On a phone a covered screen keeps its layout. In a browser the navigator removes it, so a list
  // measures every row as zero high and mounts all of them.
  `[aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }`,
  // A hidden toast waits below the screen, where a browser could scroll to it.
  '#root { overflow: clip; }',
  // react-native-web ignores `thumbColor` while a switch is on.
  `div:has(+ input[role='switch']:checked) { background: ${colorsByScheme.dark.switchThumb} !important; }`,
];

/** Corrects the browser where it draws the app differently from a phone. */
export function addPreviewStyles(): void {
  const style = document.createElement('style');
  style.textContent = RULES.join('\n');
  document.head.append(style);
}
