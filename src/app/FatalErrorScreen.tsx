import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { AppearanceProvider } from './AppearanceProvider';
import { Button } from '../ui/Button';
import { MessageView } from '../ui/MessageView';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

interface FatalErrorScreenProps {
  title: string;
  message: string;
  /** The technical cause, for a bug report. */
  details?: string;
  onRetry?: () => void;
}

/** Replaces the whole app. It needs neither the database nor navigation. */
export function FatalErrorScreen({
  title,
  message,
  details,
  onRetry,
}: FatalErrorScreenProps): ReactNode {
  return (
    <AppearanceProvider appearance="system">
      <Screen>
        <MessageView Icon={TriangleAlert} title={title} message={message}>
          {onRetry && <Button title="Try again" onPress={onRetry} />}
          {details !== undefined && (
            <Text selectable variant="caption" color="textMuted" align="center">
              {details}
            </Text>
          )}
        </MessageView>
      </Screen>
    </AppearanceProvider>
  );
}
