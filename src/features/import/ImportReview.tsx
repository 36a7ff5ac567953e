import { type ReactNode, useState } from 'react';

import { FileProblem } from './FileProblem';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { ImportStep } from './ImportStep';
import { describeAdditions, formatRowCount } from './importTexts';
import { ColumnDialog } from './preview/ColumnDialog';
import { PreviewCards } from './preview/PreviewCards';
import type { ImportOptions } from '../../formats/importTypes';
import { assignColumn, type ColumnField } from '../../formats/spreadsheet/columnMapping';
import { useImportHistories } from '../../queries/useImportHistories';
import { useImportPreview } from '../../queries/useImportPreview';
import type { OpenedFile } from '../../queries/useOpenImportFile';
import { ButtonRow } from '../../ui/ButtonRow';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { SaveError } from '../../ui/SaveError';
import { useLeaveGuard } from '../../ui/useLeaveGuard';

interface ImportReviewProps {
  openedFile: OpenedFile;
  hasPickFailed: boolean;
  onChooseFile: () => void;
}

/** Takes one file from its preview to the result. The user's options outlive a failed write. */
export function ImportReview({
  openedFile,
  hasPickFailed,
  onChooseFile,
}: ImportReviewProps): ReactNode {
  const { file, defaultOptions } = openedFile;
  const [options, setOptions] = useState(defaultOptions);
  const [editedField, setEditedField] = useState<ColumnField | null>(null);
  const { data: preview, isPlaceholderData, isError } = useImportPreview(openedFile, options);
  const importHistories = useImportHistories();
  const { isPending, isSuccess } = importHistories;
  const leaveGuard = useLeaveGuard(
    options !== defaultOptions && !isPending && !isSuccess,
    'Discard this import?',
  );

  function changeOptions(changes: Partial<ImportOptions>): void {
    setOptions(current => ({ ...current, ...changes }));
  }

  if (isError) {
    return <FileProblem onChooseFile={onChooseFile} dialog={leaveGuard.dialog} />;
  }
  if (preview === undefined) {
    return <ImportProgress message={`Checking ${formatRowCount(file)}…`} />;
  }
  if (isPending) {
    return <ImportProgress message={`Adding ${describeAdditions(preview.summary)}…`} />;
  }
  if (isSuccess) {
    return <ImportResult summary={preview.summary} />;
  }

  const columnDialog = editedField !== null && file.format === 'spreadsheet' && (
    <ColumnDialog
      table={file.table}
      field={editedField}
      columnIndex={options.columns[editedField]}
      onSelect={columnIndex => {
        changeOptions({ columns: assignColumn(options.columns, editedField, columnIndex) });
        setEditedField(null);
      }}
      onCancel={() => setEditedField(null)}
    />
  );
  return (
    <ImportStep dialog={leaveGuard.dialog ?? columnDialog}>
      <PreviewCards
        openedFile={openedFile}
        preview={preview}
        options={options}
        onChangeOptions={changeOptions}
        onEditField={setEditedField}
      />
      {hasPickFailed && <ErrorBanner>Couldn't open the other file.</ErrorBanner>}
      {importHistories.isError && <SaveError />}
      <ButtonRow
        secondary={{ title: 'Other file', onPress: onChooseFile }}
        primary={{
          title: 'Import',
          isDisabled: isPlaceholderData || preview.summary.watches.length === 0,
          onPress: () => importHistories.mutate(preview.contents.histories),
        }}
      />
    </ImportStep>
  );
}
