import type { ReactNode } from 'react';

import { ColumnsCard } from './ColumnsCard';
import { DateOrderCard } from './DateOrderCard';
import { ExpandableList } from './ExpandableList';
import { NoticesCard } from './NoticesCard';
import { ResetsCard } from './ResetsCard';
import { SummaryHeader } from './SummaryHeader';
import { WatchChangesCard } from './WatchChangesCard';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import type { ImportOptions } from '../../../formats/importTypes';
import type { ColumnField } from '../../../formats/spreadsheet/columnMapping';
import type { ImportPreview } from '../../../queries/useImportPreview';
import type { OpenedFile } from '../../../queries/useOpenImportFile';
import { ScrollContent } from '../../../ui/ScrollContent';
import { TextField } from '../../../ui/TextField';

interface PreviewCardsProps {
  openedFile: OpenedFile;
  preview: ImportPreview;
  options: ImportOptions;
  onChangeOptions: (changes: Partial<ImportOptions>) => void;
  onEditField: (field: ColumnField) => void;
}

export function PreviewCards({
  openedFile,
  preview,
  options,
  onChangeOptions,
  onEditField,
}: PreviewCardsProps): ReactNode {
  const { file } = openedFile;
  const { dateOrderQuestion, notices, suspectedResets = [] } = preview.contents;
  return (
    <ScrollContent>
      <SummaryHeader openedFile={openedFile} preview={preview} />
      {dateOrderQuestion && (
        <DateOrderCard
          question={dateOrderQuestion}
          value={options.dateOrder}
          onChange={dateOrder => onChangeOptions({ dateOrder })}
        />
      )}
      {file.format === 'spreadsheet' && options.columns.watch === undefined && (
        <TextField
          label="Watch name"
          value={options.watchName}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
          errorMessage={options.watchName.trim() === '' ? 'Enter a name' : undefined}
          onChangeText={watchName => onChangeOptions({ watchName })}
        />
      )}
      {suspectedResets.length > 0 && (
        <ResetsCard
          resets={suspectedResets}
          confirmedLineNumbers={options.resetLineNumbers}
          onChange={resetLineNumbers => onChangeOptions({ resetLineNumbers })}
        />
      )}
      <ExpandableList
        items={preview.summary.watches}
        pluralName="watches"
        renderItem={summary => <WatchChangesCard summary={summary} />}
      />
      <NoticesCard
        title="Rows left out"
        notices={notices.filter(({ kind }) => kind === 'skipped')}
      />
      <NoticesCard
        title="Rows imported with a change"
        notices={notices.filter(({ kind }) => kind === 'changed')}
      />
      {file.format === 'spreadsheet' && (
        <ColumnsCard
          table={file.table}
          options={options}
          onEditField={onEditField}
          onChangeSign={isSignReversed => onChangeOptions({ isSignReversed })}
        />
      )}
    </ScrollContent>
  );
}
