import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';

import { FileProblem } from './FileProblem';
import { ImportProgress } from './ImportProgress';
import { ImportReview } from './ImportReview';
import { ImportStep } from './ImportStep';
import { useFilePicker } from './useFilePicker';
import { useOpenImportFile } from '../../queries/useOpenImportFile';
import { Button } from '../../ui/Button';
import { MessageView } from '../../ui/MessageView';

export function ImportScreen(): ReactNode {
  const openFile = useOpenImportFile();
  const picker = useFilePicker(openFile.mutate);

  if (openFile.isPending) {
    return <ImportProgress message={`Reading ${openFile.variables.name}…`} />;
  }
  if (openFile.data?.status === 'opened') {
    return (
      <ImportReview
        key={openFile.data.id}
        openedFile={openFile.data}
        hasPickFailed={picker.isError}
        onChooseFile={picker.mutate}
      />
    );
  }
  if (picker.isError || openFile.isError) {
    return <FileProblem onChooseFile={picker.mutate} />;
  }
  if (openFile.data?.status === 'refused') {
    return <FileProblem refusal={openFile.data} onChooseFile={picker.mutate} />;
  }
  return (
    <ImportStep>
      <MessageView
        Icon={FileUp}
        title="Bring your history in"
        message="Choose a Watch Accuracy export, a spreadsheet saved as CSV or TSV, or a WatchCheck 2 export. You'll see a preview before anything is added."
      >
        <Button title="Choose a file" isDisabled={picker.isPending} onPress={picker.mutate} />
      </MessageView>
    </ImportStep>
  );
}
