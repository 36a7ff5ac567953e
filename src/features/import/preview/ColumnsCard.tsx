import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ImportOptions } from '../../../formats/importTypes';
import { COLUMN_FIELDS, type ColumnField } from '../../../formats/spreadsheet/columnMapping';
import type { Table } from '../../../formats/table/parseTable';
import { getColumnName } from '../../../formats/table/tableColumns';
import { Card } from '../../../ui/Card';
import { SplitRow } from '../../../ui/SplitRow';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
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
          <Touchable key={field} onPress={() => onEditField(field)}>
            <SplitRow
              leading={<Text>{COLUMN_TEXTS[field].title}</Text>}
              trailing={
                <Text variant="label" color="accent">
                  {columns[field] === undefined ? 'None' : getColumnName(table, columns[field])}
                </Text>
              }
            />
          </Touchable>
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
