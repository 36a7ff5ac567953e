import type { ReactNode } from 'react';

import { quoteCell } from '../../../formats/cells/cellMessages';
import type { ColumnField } from '../../../formats/spreadsheet/columnMapping';
import type { Table } from '../../../formats/table/parseTable';
import { getColumnName, listSampleCells } from '../../../formats/table/tableColumns';
import { ChipGroup } from '../../../ui/ChipGroup';
import { Dialog } from '../../../ui/Dialog';
import { COLUMN_TEXTS } from '../importTexts';

interface ColumnDialogProps {
  table: Table;
  field: ColumnField;
  /** Undefined stands for no column. */
  columnIndex: number | undefined;
  onSelect: (columnIndex: number | undefined) => void;
  onCancel: () => void;
}

/** Offers each column that has values, with its first one. */
export function ColumnDialog({
  table,
  field,
  columnIndex,
  onSelect,
  onCancel,
}: ColumnDialogProps): ReactNode {
  const { title, question } = COLUMN_TEXTS[field];
  const columnOptions = [...table.headers.keys()].flatMap(index => {
    const firstCell = listSampleCells(table, index).at(0);
    return firstCell === undefined
      ? []
      : { value: index, title: `${getColumnName(table, index)}: ${quoteCell(firstCell)}` };
  });
  return (
    <Dialog title={title} message={question} actions={[]} onCancel={onCancel}>
      <ChipGroup
        accessibilityLabel="Column"
        options={[...columnOptions, { value: undefined, title: 'None' }]}
        value={columnIndex}
        onChange={onSelect}
      />
    </Dialog>
  );
}
