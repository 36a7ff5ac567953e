import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

/** chardet takes about 0.5 s per MB, so it gets two blocks and not the whole file. */
const BLOCK_SIZE_BYTES = 4096;

const MAX_ASCII_BYTE = 0x7f;

/** Returns the text without its byte order mark, and without NULs, at which SQLite ends a string. */
export function decodeText(bytes: Uint8Array): string {
  const encoding = normalizeEncoding(detect(selectSample(bytes)) ?? '');
  return legacyHookDecode(bytes, encoding ?? undefined).replaceAll('\0', '');
}

/** Starts at the first block with a byte outside ASCII, since only those tell encodings apart. */
function selectSample(bytes: Uint8Array): Uint8Array {
  const byteIndex = bytes.findIndex(byte => byte > MAX_ASCII_BYTE);
  const startIndex = byteIndex - (byteIndex % BLOCK_SIZE_BYTES);
  return bytes.subarray(startIndex, startIndex + 2 * BLOCK_SIZE_BYTES);
}
