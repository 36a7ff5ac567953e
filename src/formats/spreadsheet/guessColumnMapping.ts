import type { ColumnField, ColumnMapping } from './columnMapping';
import { guessOffsetSource } from './guessOffsetSource';
import { isReferenceHeader, listMatchingColumns } from './headerMatching';
import { isDateCell, parseTimeCell } from '../cells/parseDateTime';
import type { Table } from '../table/parseTable';
import { listSampleCells } from '../table/tableColumns';

/** Matches columns by header. The cells decide where a header is vague ("Watch") or unknown. */
export function guessColumnMapping(table: Table): ColumnMapping {
  const columns: ColumnMapping = {};
  const allIndexes = [...table.headers.keys()];
  const samples = allIndexes.map(index => listSampleCells(table, index));

  const isUnmapped = (index: number): boolean => !Object.values(columns).includes(index);
  const hasDates = (index: number): boolean => samples[index].some(isDateCell);
  const hasTimes = (index: number): boolean => samples[index].some(isClockTime);
  const listCandidates = (field: ColumnField): number[] =>
    listMatchingColumns(table.headers, field).filter(isUnmapped);

  columns.watch = listCandidates('watch').find(index => !hasTimes(index));
  for (const field of ['offset', 'watchTime', 'position', 'reset', 'note'] as const) {
    columns[field] = listCandidates(field).at(0);
  }
  columns.date =
    [...listCandidates('date'), ...listCandidates('time')].find(hasDates) ??
    listCandidates('date').at(0) ??
    allIndexes.filter(isUnmapped).find(hasDates);
  columns.time =
    allIndexes
      .filter(isUnmapped)
      .find(index => isReferenceHeader(table.headers[index]) && hasTimes(index)) ??
    listCandidates('time').find(index => samples[index].length > 0);
  if (columns.date === undefined || !samples[columns.date].some(hasTimeOfDay)) {
    columns.time ??= allIndexes.filter(isUnmapped).find(hasTimes);
  }
  const { offset, watchTime } = guessOffsetSource(table, columns);
  return { ...columns, offset, watchTime };
}

/** A date that is formatted with a time it never had shows midnight. */
function hasTimeOfDay(cell: string): boolean {
  return (parseTimeCell(cell)?.sinceMidnightMs ?? 0) > 0;
}

function isClockTime(cell: string): boolean {
  return cell.includes(':') && parseTimeCell(cell) !== null;
}
