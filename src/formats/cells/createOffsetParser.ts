import { foldHeader, foldValue } from './textNormalization';
import { MAX_OFFSET_SEC } from '../../domain/limits';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../domain/timeUnits';

/** Returns ms, null for an unreadable cell, or 'ambiguous' if "1,234" could be 1.234 or 1234. */
export type OffsetParser = (cell: string) => number | null | 'ambiguous';

/** Each pattern captures the magnitude. */
const NEGATIVE_FORMS = [/^- ?(.+)$/, /^\((.+)\)$/, /^(.+?) ?(?:-|slow|behind)$/];
const POSITIVE_SIGN = /^(?:\+\/-|[+±]) ?| ?(?:fast|ahead)$/g;

const NUMBER_WITH_UNIT = /^([\d.,]+(?:e[+-]?\d+)?) ?([a-z]*)\.?$/;
const CLOCK_DURATION = /^(?:(\d+):)?(\d+):([0-5]\d(?:[.,]\d+)?)$/;
const WORD_DURATION = /^(?:(\d+) ?h ?)?(\d+) ?m(?:in)? ?(\d+(?:[.,]\d+)?) ?s(?:ec)?$/;

const UNITS: [RegExp, number][] = [
  [/^(s|secs?|seconds?|sek|sekunden?)$/, MS_PER_SECOND],
  [/^(ms|msec|millis|milliseconds?)$/, 1],
  [/^(mins?|minutes?|minuten)$/, MS_PER_MINUTE],
];

/** Captures the separator of a number that may be a decimal or may have grouped thousands. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** Captures the group separator of "1,234.5" or "1.234,5". */
const GROUPED_DECIMAL = /^\d{1,3}([.,])\d{3}(?!\1)[.,]\d+$/;

/** From under a second to a few minutes, in days: "0.0000463" or "4.63E-05". */
const SMALL_DAY_FRACTION = /0[.,]00(?!0{4})\d{3}|e-0?[3-6]\b/i;
const ONE_TENTH_OR_MORE = /^\D*(?:[1-9]|0[.,][1-9])(?!.*e-)/i;

/** Returns the parser of one column. `header` and `cells` give its unit and decimal separator. */
export function createOffsetParser(header: string, cells: readonly string[]): OffsetParser {
  const columnUnitMs = findColumnUnitMs(header, cells);
  const decimalSeparators = new Set(
    cells.flatMap(cell => findDecimalSeparator(cell, columnUnitMs) ?? []),
  );

  function parseMagnitudeMs(text: string): ReturnType<OffsetParser> {
    const match = NUMBER_WITH_UNIT.exec(text);
    if (match === null) {
      return parseDurationMs(text);
    }
    const [, digits, unit] = match;
    const unitMs = unit === '' ? columnUnitMs : findUnitMs([unit]);
    if (unitMs === undefined) {
      return null;
    }
    const value = parseNumber(digits, decimalSeparators);
    return typeof value === 'number' ? Math.round(value * unitMs) : value;
  }

  return cell => {
    const text = foldValue(cell).replace(/(\d)[ '’](\d{3})\b/, '$1$2');
    const negatedText = NEGATIVE_FORMS.find(form => form.test(text))?.exec(text)?.[1];
    const magnitudeMs = parseMagnitudeMs(negatedText ?? text.replace(POSITIVE_SIGN, ''));
    return typeof magnitudeMs === 'number' && negatedText !== undefined
      ? -magnitudeMs
      : magnitudeMs;
  };
}

/** A spreadsheet saves the unformatted difference of two times in days, whatever the header says. */
function findColumnUnitMs(header: string, cells: readonly string[]): number {
  const isInDays =
    cells.some(cell => SMALL_DAY_FRACTION.test(cell)) &&
    !cells.some(cell => ONE_TENTH_OR_MORE.test(cell));
  return isInDays ? MS_PER_DAY : (findUnitMs(foldHeader(header).split(' ')) ?? MS_PER_SECOND);
}

function findUnitMs(words: readonly string[]): number | undefined {
  return UNITS.find(([pattern]) => words.some(word => pattern.test(word)))?.[1];
}

/** Returns the separator that `cell` proves to be the decimal one. */
function findDecimalSeparator(cell: string, unitMs: number): string | undefined {
  const [digits = ''] = /[\d.,]+/.exec(cell) ?? [];
  const canBeGrouped =
    AMBIGUOUS_NUMBER.test(digits) &&
    Number(digits.replace(/[.,]/, '')) * unitMs <= MAX_OFFSET_SEC * MS_PER_SECOND;
  return canBeGrouped ? undefined : /([.,])\d+$/.exec(digits)?.[1];
}

function parseNumber(
  digits: string,
  decimalSeparators: ReadonlySet<string>,
): number | null | 'ambiguous' {
  let groupSeparator = GROUPED_DECIMAL.exec(digits)?.[1];
  const ambiguousSeparator = AMBIGUOUS_NUMBER.exec(digits)?.[1];
  if (ambiguousSeparator !== undefined && !decimalSeparators.has(ambiguousSeparator)) {
    if (decimalSeparators.size === 0) {
      return 'ambiguous';
    }
    groupSeparator = ambiguousSeparator;
  }
  const ungroupedDigits =
    groupSeparator === undefined ? digits : digits.replace(groupSeparator, '');
  const value = Number(ungroupedDigits.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Reads "1:05", "0:01:05" and "1m 5s". */
function parseDurationMs(text: string): number | null {
  const match = CLOCK_DURATION.exec(text) ?? WORD_DURATION.exec(text);
  if (match === null) {
    return null;
  }
  const [, hours = '0', minutes, seconds] = match;
  return (
    Number(hours) * MS_PER_HOUR +
    Number(minutes) * MS_PER_MINUTE +
    Math.round(Number(seconds.replace(',', '.')) * MS_PER_SECOND)
  );
}
