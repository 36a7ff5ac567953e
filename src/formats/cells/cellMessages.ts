const MAX_QUOTED_LENGTH = 40;

export function quoteCell(cell: string): string {
  const text = cell.trim();
  return `“${text.slice(0, MAX_QUOTED_LENGTH)}${text.length > MAX_QUOTED_LENGTH ? '…' : ''}”`;
}

/** Returns "The date is missing." or "The date “soon” can't be read. Write it like 2026-03-13." */
export function describeUnreadableCell(fieldName: string, cell: string, example: string): string {
  return cell.trim() === ''
    ? `The ${fieldName} is missing.`
    : `The ${fieldName} ${quoteCell(cell)} can't be read. Write it like ${example}.`;
}
