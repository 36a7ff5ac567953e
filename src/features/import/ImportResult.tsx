import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { ImportStep } from './ImportStep';
import { describeAdditions } from './importTexts';
import type { ImportSummary } from '../../formats/merge/summarizeImport';
import { Button } from '../../ui/Button';
import { MessageView } from '../../ui/MessageView';
import type { RootNavigation } from '../../ui/routes';

export function ImportResult({ summary }: { summary: ImportSummary }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  return (
    <ImportStep>
      <MessageView
        Icon={CircleCheck}
        title="Import complete"
        message={`Added ${describeAdditions(summary)}.`}
      >
        <Button title="Done" onPress={() => navigation.popToTop()} />
      </MessageView>
    </ImportStep>
  );
}
