import { WrongPassphraseError } from '../errors';
import { createDeviceKey, isPassphraseLongEnough, unwrapDataKey } from './keys';

// The vector was computed with the reference Argon2 library and libsodium.
const userId = '11111111-1111-4111-8111-111111111111';
const passphrase = 'caf\u00e9 on pier 4';
const backupKey = {
  keyId: '000102030405060708090a0b0c0d0e0f',
  revision: 1,
  salt: 'AAECAwQFBgcICQoLDA0ODw==',
  memoryKib: 19_456,
  passCount: 2,
  wrappedKey:
    'AAECAwQFBgcICQoLDA0ODxAREhMUFRYXE5qEeyDT3iyvvoBcbzzPMogTb7g9pQort7EaannHd28jokcvxJeHVyzJwR/PEExS',
};

function getAscendingBytes(byteCount: number) {
  return Uint8Array.from({ length: byteCount }, (_, index) => index);
}

test('wraps a key to the fixed vector', async () => {
  const deviceKey = await createDeviceKey({ userId, passphrase }, getAscendingBytes);

  expect(deviceKey.backupKey).toEqual(backupKey);
});

test('unwraps the fixed vector with the passphrase in another Unicode form', async () => {
  const { dataKey } = await unwrapDataKey(
    { userId, passphrase: 'cafe\u0301 on pier \uff14' },
    backupKey,
  );

  expect(dataKey).toEqual(getAscendingBytes(32));
});

test('does not unwrap the key of another account', async () => {
  await expect(unwrapDataKey({ userId: 'another', passphrase }, backupKey)).rejects.toThrow(
    WrongPassphraseError,
  );
});

test.each([{ memoryKib: 19_455 }, { memoryKib: 155_649 }, { passCount: 1 }, { passCount: 17 }])(
  'refuses the parameters %j',
  async (parameters) => {
    await expect(
      unwrapDataKey({ userId, passphrase }, { ...backupKey, ...parameters }),
    ).rejects.toThrow('security settings aren’t supported');
  },
);

test('reports progress once per percent', async () => {
  const onProgress = jest.fn();

  await unwrapDataKey({ userId, passphrase, onProgress }, backupKey);

  expect(onProgress).toHaveBeenCalledTimes(100);
});

test.each([
  ['123456789', false],
  ['1234567890', true],
  ['🚢🚢🚢🚢🚢', false],
])('%s is long enough: %s', (text, expected) => {
  expect(isPassphraseLongEnough(text)).toBe(expected);
});
