import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';

/** Spreadsheets save CSV as UTF-8, as Windows-1252, or as UTF-16 with a BOM, which has priority. */
export function decodeCsv(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}
