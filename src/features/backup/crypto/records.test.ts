import fc from 'fast-check';

import { decryptRecords, encryptRecord } from './records';

function getAscendingBytes(byteCount: number) {
  return Uint8Array.from({ length: byteCount }, (_, index) => index);
}

// The vector was computed with libsodium.
const key = { userId: '11111111-1111-4111-8111-111111111111', dataKey: getAscendingBytes(32) };
const id = '22222222-2222-4222-8222-222222222222';
const shift = {
  id,
  date: '2026-11-11',
  shiftType: 'Night',
  jobCode: 'LASH',
  terminalId: 'husky',
  vesselName: 'Ever Lucid',
  minutes: 480,
  otMinutes: 60,
  baseRateCents: null,
  notes: 'Rain ☔',
};
const version = { id, recordType: 'shift', updatedAt: 1_794_400_000_000, content: shift };
const record = {
  formatVersion: 1,
  id,
  recordType: 'shift',
  updatedAt: 1_794_400_000_000,
  deleted: false,
  ciphertext:
    'AAECAwQFBgcICQoLDA0ODxAREhMUFRYX5eBrHuS3r5QRdhb8/X+Z2WZ2GYfR9G6DFnxL4kTdkHtkJPiNJg99Rvm3xDatYjwGFJjYews1qFElt7FJ6pUpndxBk/psu16nRCpVqiJHJYAvZW/p1mlz+Dv1H02TVAUpHCQ5OXR5FOnJL1C+XXQpOUMd9c/ea1dGpgUTRgn8rYxhh1h7+5tpuOPrUgFnxZjAkyod8yiuQXTK3iFY54i7hVOTtjD+fKqbt5vA13bcpTn0isjfc61/Fy/zUI4tHXHy2kG1jd07PcJTI74yBOucK5pT/UiN9QqfOI5BMSbP2By7Kf+1JzAgOyO4JIYvCn+ngX24Kb9+0Op/yZj2TcWx8mPwMtptEoyXYlkGpJ7MnN8=',
};

function encryptContent(content) {
  return encryptRecord(key, { ...version, content }, getAscendingBytes);
}

function getByteCount({ ciphertext }) {
  return Buffer.from(ciphertext, 'base64').length;
}

test('encrypts a shift to the fixed vector', () => {
  expect(encryptContent(shift)).toEqual(record);
});

test('decrypts the fixed vector', () => {
  expect(decryptRecords(key, [record])).toEqual({ versions: [version], unreadableRecords: [] });
});

test.each([
  { id: '33333333-3333-4333-8333-333333333333' },
  { recordType: 'payStub' },
  { updatedAt: 1_794_400_000_001 },
  { deleted: true },
  { formatVersion: 2 },
  { ciphertext: 'not base64' },
])('a record altered to %j is unreadable', (alteration) => {
  expect(decryptRecords(key, [{ ...record, ...alteration }]).versions).toEqual([]);
});

test('a record of another account is unreadable', () => {
  expect(decryptRecords({ ...key, userId: 'another' }, [record]).versions).toEqual([]);
});

test('an authentic record that is not a shift is unreadable', () => {
  expect(decryptRecords(key, [encryptContent({ ...shift, date: 5 })]).versions).toEqual([]);
});

test('a tombstone is one padding block, a nonce and a tag', () => {
  expect(getByteCount(encryptContent(null))).toBe(168);
});

test('the longest notes and ship name fit the server’s 4 KB', () => {
  const escaped = '\u0001';
  const longest = { ...shift, notes: escaped.repeat(500), vesselName: escaped.repeat(100) };

  expect(getByteCount(encryptContent(longest))).toBeLessThanOrEqual(4096);
});

test('any notes survive, lone surrogates included', () => {
  fc.assert(
    fc.property(fc.string16bits(), (notes) => {
      const { versions } = decryptRecords(key, [encryptContent({ ...shift, notes })]);
      expect(versions[0].content).toEqual({ ...shift, notes });
    }),
    { seed: 1 },
  );
});
