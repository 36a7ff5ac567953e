import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

import { quoteCell } from './cells/cellMessages';

/** chardet takes about 0.5 s per MB, so it gets two blocks and not the whole file. */
const BLOCK_SIZE_BYTES = 4096;

const MAX_ASCII_BYTE = 0x7f;

export interface DecodedText {
  /** Without its byte order mark, and without NULs, at which SQLite ends a string. */
  text: string;
  /** Asks the user to check a word. Set if the text is in a code page, which is always a guess. */
  encodingWarning: string | null;
}

export function decodeText(bytes: Uint8Array): DecodedText {
  const sample = selectSample(bytes);
  const encoding = normalizeEncoding(detect(sample) ?? '') ?? 'utf-8';
  const uncertainWord = encoding.startsWith('utf')
    ? undefined
    : legacyHookDecode(sample, encoding)
        .split(/[\s,;|"]/)
        .find(word => /[\u0080-\uffff]/.test(word));
  return {
    text: legacyHookDecode(bytes, encoding).replaceAll('\0', ''),
    encodingWarning:
      uncertainWord === undefined
        ? null
        : `This file isn't UTF-8. If ${quoteCell(uncertainWord)} looks wrong, save it as “CSV UTF-8” first.`,
  };
}

/** Starts at the first block with a byte outside ASCII, since only those tell encodings apart. */
function selectSample(bytes: Uint8Array): Uint8Array {
  const byteIndex = bytes.findIndex(byte => byte > MAX_ASCII_BYTE);
  const startIndex = byteIndex - (byteIndex % BLOCK_SIZE_BYTES);
  return bytes.subarray(startIndex, startIndex + 2 * BLOCK_SIZE_BYTES);
}
