/** What a column can hold, in the order in which the preview lists them. */
export const COLUMN_FIELDS = [
  'date',
  'time',
  'offset',
  'watchTime',
  'watch',
  'position',
  'note',
  'reset',
] as const;

export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** The column index of each mapped field. It never has both `offset` and `watchTime`. */
export type ColumnMapping = Partial<Record<ColumnField, number>>;

/** Maps `field` to `columnIndex`, or to nothing, and unmaps the fields that conflict with that. */
export function assignColumn(
  columns: ColumnMapping,
  field: ColumnField,
  columnIndex: number | undefined,
): ColumnMapping {
  const newColumns = { ...columns, [field]: columnIndex };
  if (columnIndex !== undefined) {
    for (const otherField of COLUMN_FIELDS.filter(candidate => candidate !== field)) {
      if (columns[otherField] === columnIndex || [field, otherField].every(isOffsetSource)) {
        newColumns[otherField] = undefined;
      }
    }
  }
  return newColumns;
}

function isOffsetSource(field: ColumnField): boolean {
  return field === 'offset' || field === 'watchTime';
}
