import { foldKeyword } from './textNormalization';

// A spreadsheet writes TRUE and FALSE in the language of its user.
const TRUE = /^(true|wahr|vrai|verdadero|verdadeiro|vero|waar|yes|y|ja|oui|si|1|x|✓|✔\ufe0f?|✅)$/;
const FALSE = /^(false|falsch|faux|falso|onwaar|no|n|nein|non|nee|0+|n\/?a|none|null|)$/;

/** An empty cell is false. Returns null for a word that is neither true nor false. */
export function parseBoolean(cell: string): boolean | null {
  const keyword = foldKeyword(cell);
  if (FALSE.test(keyword)) {
    return false;
  }
  return TRUE.test(keyword) ? true : null;
}
