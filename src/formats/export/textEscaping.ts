const ESCAPE_PREFIX = "'";

const UNSAFE_TEXT_PATTERNS = [
  // A formula, or text that already starts with the prefix.
  /^[=+\-@']/,
  // A number or a date, such as "007", "March 2026" or the movement "2824-2".
  /^\d[\d\s.,:/%e+-]*$/,
  /^(?=.*\d)[\d\s.-]*(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[\d\s.,-]*$/,
  /^(true|false)$/,
  // White space that a spreadsheet may trim, and that can hide a formula.
  /^\s|\s$/,
];

const UNSAFE_TEXT = new RegExp(UNSAFE_TEXT_PATTERNS.map(({ source }) => source).join('|'), 'i');

/** Prefixes an apostrophe to text that a spreadsheet would evaluate or convert. */
export function escapeText(text: string | null): string | null {
  return text !== null && UNSAFE_TEXT.test(text) ? ESCAPE_PREFIX + text : text;
}

/** Reverses `escapeText`. White space around a cell without the prefix is padding. */
export function unescapeText(cell: string): string {
  const isEscaped = cell.startsWith(ESCAPE_PREFIX) && UNSAFE_TEXT.test(cell.slice(1));
  return isEscaped ? cell.slice(1) : cell.trim();
}
