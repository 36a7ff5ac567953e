import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { WatchCard } from './WatchCard';
import type { Watch } from '../../domain/types';
import { updateWatch } from '../../domain/updateWatch';
import { useEditHistory } from '../../queries/useEditHistory';
import { useWatchOverviews } from '../../queries/useWatchOverviews';
import { useReferenceClock } from '../../time/useReferenceClock';
import { List } from '../../ui/List';
import { MessageView } from '../../ui/MessageView';
import { SaveError } from '../../ui/SaveError';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { TextButton } from '../../ui/TextButton';

export function ArchivedWatchesScreen(): ReactNode {
  const { archived } = useWatchOverviews();
  return (
    <Screen>
      <ScreenHeader title="Archived watches" backTitle="Close" />
      {archived.length === 0 ? (
        <MessageView
          Icon={Archive}
          title="No archived watches"
          message="Restored watches are back in your list."
        />
      ) : (
        <List
          data={archived}
          keyExtractor={({ watch }) => watch.id}
          renderItem={({ item }) => (
            <>
              <WatchCard overview={item} />
              <RestoreButton key={item.watch.id} watch={item.watch} />
            </>
          )}
        />
      )}
    </Screen>
  );
}

function RestoreButton({ watch }: { watch: Watch }): ReactNode {
  const clock = useReferenceClock();
  const editHistory = useEditHistory(watch.id);
  return (
    <>
      <TextButton
        title="Restore"
        accessibilityLabel={`Restore ${watch.name}`}
        onPress={() =>
          editHistory.mutate(history => updateWatch(history, { archived: false }, clock.getTime()))
        }
      />
      {editHistory.isError && <SaveError />}
    </>
  );
}
