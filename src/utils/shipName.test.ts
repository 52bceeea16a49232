import { formatShipName } from './shipName';

test.each([
  ['EVER LUCID', 'Ever Lucid'],
  ['HMM SKY II', 'HMM Sky II'],
  ['ONE FRONTIER', 'ONE Frontier'],
  ['McKinley STAR', 'McKinley STAR'],
])('%s is shown as %s', (name, expected) => {
  expect(formatShipName(name)).toBe(expected);
});
