import { colorNamesByTone, colorsByScheme } from './tokens';

function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const colorPairs = [
  ['onAccentFill', 'accentFill'],
  ...Object.values(colorNamesByTone).map(({ foreground, background }) => [foreground, background]),
  ...['text', 'textMuted', 'accent', 'success', 'warning', 'danger'].flatMap((foreground) =>
    ['background', 'surface', 'surfaceRaised'].map((background) => [foreground, background]),
  ),
];

test.each(['dark', 'light'])('all text has a contrast of 4.5 in the %s theme', (scheme) => {
  const failingPairs = colorPairs.filter((pair) => {
    const levels = pair.map((name) => calculateLuminance(colorsByScheme[scheme][name]) + 0.05);
    return Math.max(...levels) / Math.min(...levels) < 4.5;
  });

  expect(failingPairs).toEqual([]);
});
