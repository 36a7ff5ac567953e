import { useTheme } from '@rneui/themed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from './Button';
import { MessageView } from './MessageView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import type { WatchHistory } from '../domain/types';
import { useWatchHistory } from '../queries/useWatchHistory';

interface WatchHistoryLoaderProps {
  watchId: string;
  children: (history: WatchHistory) => ReactNode;
}

/** Shows a loading or an error screen until the watch's history is read. */
export function WatchHistoryLoader({ watchId, children }: WatchHistoryLoaderProps): ReactNode {
  const { colors } = useTheme().theme;
  const { data: history, isError, refetch } = useWatchHistory(watchId);
  if (history !== undefined) {
    // The key keeps one watch's screen state from carrying over to another.
    return <Fragment key={watchId}>{children(history)}</Fragment>;
  }
  return (
    <Screen>
      <ScreenHeader title="" backTitle="Close" />
      {isError ? (
        <MessageView
          Icon={TriangleAlert}
          title="Couldn't read this watch"
          message="Its data has been left as it is. Try again, or restart the app."
        >
          <Button title="Try again" onPress={() => void refetch()} />
        </MessageView>
      ) : (
        <ActivityIndicator accessibilityLabel="Loading" color={colors.textMuted} />
      )}
    </Screen>
  );
}
