import { extent } from 'd3-array';

import { type DateOrder, foldDateText, parseDateTime, UNORDERED_DATE } from './parseDateTime';

export interface DateOrderQuestion {
  text: string;
  /** Each possible order, with the date that it makes of the cell that `text` quotes. */
  choices: { dateOrder: DateOrder; dateMs: number | null }[];
}

export type DateOrderResolution =
  | { dateOrder: DateOrder; question?: DateOrderQuestion }
  | { dateOrder: null; question: DateOrderQuestion };

/** The dates that one order makes of a column. An invalid date is null. */
interface Interpretation {
  dateOrder: DateOrder;
  dates: (number | null)[];
}

/** Returns the only order that fits `cells`. If several fit, returns a question and its `answer`. */
export function resolveDateOrder(
  cells: readonly string[],
  answer: DateOrder | null,
): DateOrderResolution {
  const dateTexts = [
    ...new Set(cells.flatMap(cell => UNORDERED_DATE.exec(foldDateText(cell))?.[0] ?? [])),
  ];
  const interpretations = listPlausibleInterpretations(dateTexts);
  const [first] = interpretations;
  const exampleIndex = first.dates.findIndex((dateMs, index) =>
    interpretations.some(({ dates }) => dates[index] !== dateMs),
  );
  if (exampleIndex === -1) {
    return { dateOrder: first.dateOrder };
  }
  const question = {
    text: `The order of day and month is unclear. Which date is “${dateTexts[exampleIndex]}”?`,
    choices: interpretations.map(({ dateOrder, dates }) => ({
      dateOrder,
      dateMs: dates[exampleIndex],
    })),
  };
  const chosen = interpretations.find(({ dateOrder }) => dateOrder === answer);
  return { dateOrder: chosen?.dateOrder ?? null, question };
}

function listPlausibleInterpretations(dateTexts: readonly string[]): Interpretation[] {
  const yearLast = removeWorseInterpretations([
    interpretDates(dateTexts, 'dayFirst'),
    interpretDates(dateTexts, 'monthFirst'),
  ]);
  // Most dates with a two-digit year are also valid year first. The wrong order scatters them.
  const yearFirst = interpretDates(dateTexts, 'yearFirst');
  const isYearFirstPlausible =
    !yearFirst.dates.includes(null) &&
    yearLast.every(interpretation => computeSpanMs(yearFirst) < computeSpanMs(interpretation));
  return isYearFirstPlausible ? [...yearLast, yearFirst] : yearLast;
}

function interpretDates(dateTexts: readonly string[], dateOrder: DateOrder): Interpretation {
  const dates = dateTexts.map(text => parseDateTime(text, dateOrder)?.dateMs ?? null);
  return { dateOrder, dates };
}

/** An interpretation is worse if another one reads all of its dates, and more. */
function removeWorseInterpretations(interpretations: Interpretation[]): Interpretation[] {
  return interpretations.filter(
    candidate =>
      !interpretations.some(
        other => hasExclusiveDate(other, candidate) && !hasExclusiveDate(candidate, other),
      ),
  );
}

function hasExclusiveDate({ dates }: Interpretation, other: Interpretation): boolean {
  return dates.some((dateMs, index) => dateMs !== null && other.dates[index] === null);
}

function computeSpanMs({ dates }: Interpretation): number {
  const [earliest = 0, latest = 0] = extent(dates, dateMs => dateMs);
  return latest - earliest;
}
