import { decodeCsv } from './decodeCsv';

const TEXT = 'José said that the ship is in and the gang is working on it';

test.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a BOM', Buffer.from(`\uFEFF${TEXT}`)],
  ['UTF-16 with a BOM', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['Windows-1252', Buffer.from(TEXT, 'latin1')],
])('decodeCsv reads %s', (_encoding, bytes) => {
  expect(decodeCsv(new Uint8Array(bytes))).toBe(TEXT);
});
