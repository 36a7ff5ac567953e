import type { RowReporter } from '../createRowReporter';

/** Cuts `text` to `maxLength` code points, which is how SQLite counts. Empty text becomes null. */
export function limitText(
  text: string,
  maxLength: number,
  fieldName: string,
  { reportChanged }: RowReporter,
): string | null {
  if (text.length <= maxLength) {
    return text === '' ? null : text;
  }
  // A code point takes at most two UTF-16 code units.
  const limitedText = [...text.slice(0, 2 * maxLength)].slice(0, maxLength).join('');
  if (limitedText !== text) {
    reportChanged(`The ${fieldName} is shortened to ${maxLength} characters.`);
  }
  return limitedText;
}
