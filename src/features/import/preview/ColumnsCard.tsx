import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ImportOptions } from '../../../formats/importTypes';
import { COLUMN_FIELDS, type ColumnField } from '../../../formats/spreadsheet/columnMapping';
import type { Table } from '../../../formats/table/parseTable';
import { getColumnName } from '../../../formats/table/tableColumns';
import { Card } from '../../../ui/Card';
import { SwitchRow } from '../../../ui/SwitchRow';
import { ValueRow } from '../../../ui/ValueRow';
import { COLUMN_TEXTS } from '../importTexts';

interface ColumnsCardProps {
  table: Table;
  options: ImportOptions;
  onEditField: (field: ColumnField) => void;
  onChangeSign: (isSignReversed: boolean) => void;
}

export function ColumnsCard({
  table,
  options: { columns, isSignReversed },
  onEditField,
  onChangeSign,
}: ColumnsCardProps): ReactNode {
  return (
    <Card title="Columns">
      <View>
        {COLUMN_FIELDS.map(field => (
          <ValueRow
            key={field}
            title={COLUMN_TEXTS[field].title}
            value={columns[field] === undefined ? 'None' : getColumnName(table, columns[field])}
            onPress={() => onEditField(field)}
          />
        ))}
      </View>
      <SwitchRow
        title="Reverse the sign"
        description="For a log in which plus means that the watch is behind"
        value={isSignReversed}
        onChange={onChangeSign}
      />
    </Card>
  );
}
