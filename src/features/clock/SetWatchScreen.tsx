import WatchIcon from 'lucide-react-native/icons/watch';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Watch } from '../../domain/types';
import { useWatchOverviews } from '../../queries/useWatchOverviews';
import { Button } from '../../ui/Button';
import { CardRow } from '../../ui/CardRow';
import { Dialog } from '../../ui/Dialog';
import { List } from '../../ui/List';
import { MessageView } from '../../ui/MessageView';
import { NewRunDialog } from '../../ui/NewRunDialog';
import type { RootScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { WatchTitle } from '../../ui/WatchTitle';

interface Selection {
  watch: Watch;
  isConfirmed: boolean;
}

export function SetWatchScreen({ navigation }: RootScreenProps<'SetWatch'>): ReactNode {
  const { active } = useWatchOverviews();
  const [selection, setSelection] = useState<Selection | null>(null);

  function renderDialog({ watch, isConfirmed }: Selection): ReactNode {
    if (!isConfirmed) {
      return (
        <NewRunDialog
          watch={watch}
          onConfirmed={() => setSelection({ watch, isConfirmed: true })}
          onCancel={() => setSelection(null)}
        />
      );
    }
    return (
      <Dialog
        title="Measure it now?"
        message={`The new run of ${watch.name} starts with its first measurement.`}
        actions={[
          {
            title: 'Measure now',
            onPress: () => navigation.replace('Capture', { watchId: watch.id }),
          },
        ]}
        cancelTitle="Later"
        onCancel={() => navigation.goBack()}
      />
    );
  }

  return (
    <Screen dialog={selection && renderDialog(selection)}>
      <ScreenHeader title="Set a watch" backTitle="Cancel" />
      {active.length === 0 ? (
        <MessageView
          Icon={WatchIcon}
          title="No watches to set"
          message="Add a watch to track it from the moment you set it."
        >
          <Button title="Add a watch" onPress={() => navigation.navigate('WatchForm')} />
        </MessageView>
      ) : (
        <List
          data={active}
          keyExtractor={({ watch }) => watch.id}
          ListHeaderComponent={
            <Text color="textMuted" style={styles.row}>
              Which watch did you set?
            </Text>
          }
          renderItem={({ item: { watch }, index }) => (
            <CardRow isFirst={index === 0} isLast={index === active.length - 1}>
              <Touchable
                onPress={() => setSelection({ watch, isConfirmed: false })}
                style={styles.row}
              >
                <WatchTitle watch={watch} />
              </Touchable>
            </CardRow>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
