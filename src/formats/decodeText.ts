import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

import { quoteCell } from './cells/cellMessages';

/** chardet takes about 0.5 s per MB, so it gets two blocks and not the whole file. */
const BLOCK_SIZE_BYTES = 2048;

/**
 * chardet 2.2 is certain of UTF-8 only from four multi-byte characters on, and can rank Windows-1252
 * above valid UTF-8 with fewer. Remove the repetition when it no longer does.
 */
const SAMPLE_REPEAT_COUNT = 4;

const MAX_ASCII_BYTE = 0x7f;

export interface DecodedText {
  /** Without its byte order mark, and without NULs, at which SQLite ends a string. */
  text: string;
  /** Asks the user to check a word. Set if the text is in a code page, which is always a guess. */
  encodingWarning: string | null;
}

export function decodeText(bytes: Uint8Array): DecodedText {
  const sample = selectByteSample(bytes);
  const encoding = normalizeEncoding(detect(repeatSample(sample)) ?? '') ?? 'utf-8';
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
function selectByteSample(bytes: Uint8Array): Uint8Array {
  const byteIndex = bytes.findIndex(byte => byte > MAX_ASCII_BYTE);
  const startIndex = byteIndex - (byteIndex % BLOCK_SIZE_BYTES);
  let endIndex = startIndex + 2 * BLOCK_SIZE_BYTES;
  // Ending before an ASCII byte splits no UTF-8 character.
  while (endIndex > startIndex && bytes[endIndex] > MAX_ASCII_BYTE) {
    endIndex -= 1;
  }
  return bytes.subarray(startIndex, endIndex);
}

function repeatSample(sample: Uint8Array): Uint8Array {
  return new Uint8Array(sample.length * SAMPLE_REPEAT_COUNT).map(
    (_, index) => sample[index % sample.length],
  );
}
