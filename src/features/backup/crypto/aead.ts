import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes } from '@noble/ciphers/utils.js';

import type { GetRandomBytes } from '../types';

const NONCE_BYTE_COUNT = 24;

/** XChaCha20-Poly1305. Returns the nonce, the ciphertext and the tag, in base64. */
export function encryptBytes(
  key: Uint8Array,
  plaintext: Uint8Array,
  associatedData: string,
  getRandomBytes: GetRandomBytes,
): string {
  const nonce = getRandomBytes(NONCE_BYTE_COUNT);
  const cipher = xchacha20poly1305(key, nonce, utf8fromString(associatedData));
  return toBase64(concatBytes(nonce, cipher.encrypt(plaintext)));
}

/** Throws if `key` or `associatedData` is wrong, or if `encrypted` was altered. */
export function decryptBytes(
  key: Uint8Array,
  encrypted: string,
  associatedData: string,
): Uint8Array {
  const bytes = fromBase64(encrypted);
  const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
  const cipher = xchacha20poly1305(key, nonce, utf8fromString(associatedData));
  return cipher.decrypt(bytes.subarray(NONCE_BYTE_COUNT));
}
