import { useNavigation } from '@react-navigation/native';
import WatchIcon from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import { WatchCard } from './WatchCard';
import { useWatchOverviews } from '../../queries/useWatchOverviews';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { List } from '../../ui/List';
import { MessageView } from '../../ui/MessageView';
import type { RootNavigation } from '../../ui/routes';
import { TextButton } from '../../ui/TextButton';

export function WatchesScreen(): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { active, archived } = useWatchOverviews();

  const addWatchButton = {
    title: '+ Add watch',
    accessibilityLabel: 'Add watch',
    onPress: () => navigation.navigate('WatchForm'),
  };
  const archiveLink =
    archived.length === 0 ? null : (
      <TextButton
        title={`Archived watches (${archived.length})`}
        onPress={() => navigation.navigate('ArchivedWatches')}
      />
    );

  if (active.length === 0) {
    return (
      <MessageView
        Icon={WatchIcon}
        title={archived.length === 0 ? 'Add your first watch' : 'All your watches are archived'}
        message="Measure a watch today and again tomorrow to learn how many seconds a day it gains or loses."
      >
        <Button {...addWatchButton} />
        <Button
          variant="secondary"
          title="Import data"
          onPress={() => navigation.navigate('Import')}
        />
        {archiveLink}
      </MessageView>
    );
  }

  return (
    <>
      <List
        data={active}
        keyExtractor={({ watch }) => watch.id}
        renderItem={({ item }) => <WatchCard overview={item} />}
        ListFooterComponent={archiveLink}
      />
      <ButtonRow
        secondary={addWatchButton}
        primary={{ title: 'Measure all', onPress: () => navigation.navigate('MeasureAll') }}
      />
    </>
  );
}
