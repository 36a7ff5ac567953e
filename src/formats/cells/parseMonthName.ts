/** Folded names and abbreviations in English, German, French, Spanish, Italian and Dutch. */
const MONTH_PATTERNS = [
  /^(jan|ene|gen)/,
  /^(feb|fev)/,
  /^(mar|mrz|maart|mrt)/,
  /^(apr|avr|abr)/,
  /^(may|mai|mag|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^(sep|set)/,
  /^(oct|okt|ott)/,
  /^nov/,
  /^(dec|dez|dic)/,
];

/** Returns 1 for January, or null if `foldedName` is no month. */
export function parseMonthName(foldedName: string): number | null {
  const monthIndex = MONTH_PATTERNS.findIndex(pattern => pattern.test(foldedName));
  return monthIndex === -1 ? null : monthIndex + 1;
}
