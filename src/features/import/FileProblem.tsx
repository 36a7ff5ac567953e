import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { ImportStep } from './ImportStep';
import type { Refusal } from '../../formats/importTypes';
import { Button } from '../../ui/Button';
import { MessageView } from '../../ui/MessageView';

interface FileProblemProps {
  /** Without it, the problem is that the file could not be picked or read. */
  refusal?: Refusal;
  onChooseFile: () => void;
  dialog?: ReactNode;
}

export function FileProblem({ refusal, onChooseFile, dialog }: FileProblemProps): ReactNode {
  return (
    <ImportStep dialog={dialog}>
      <MessageView
        Icon={FileX}
        title={refusal ? "Can't import this file" : "Couldn't open the file"}
        message={
          refusal?.message ??
          'Nothing was changed. If the file is in cloud storage, download it to your phone, then try again.'
        }
      >
        <Button title="Choose a file" onPress={onChooseFile} />
      </MessageView>
    </ImportStep>
  );
}
