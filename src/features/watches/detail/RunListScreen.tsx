import { useTheme } from '@rneui/themed';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatRunName } from '../../../domain/runFormats';
import { CardRow } from '../../../ui/CardRow';
import { IconButton } from '../../../ui/IconButton';
import { List } from '../../../ui/List';
import type { WatchScreenProps } from '../../../ui/routes';
import { RunSummary } from '../../../ui/RunSummary';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { WatchHistoryLoader } from '../../../ui/WatchHistoryLoader';

const CHECK_MARK_SIZE = 18;

export function RunListScreen({ navigation, route }: WatchScreenProps<'RunList'>): ReactNode {
  const { colors } = useTheme().theme;
  const { watchId, selectedRunId } = route.params;
  return (
    <WatchHistoryLoader watchId={watchId}>
      {history => (
        <Screen>
          <ScreenHeader title="Runs" backTitle="Back" />
          <List
            data={[...history.runs].reverse()}
            keyExtractor={({ run }) => run.id}
            renderItem={({ item, index }) => (
              <CardRow isFirst={index === 0} isLast={index === history.runs.length - 1}>
                <View style={styles.row}>
                  <View style={styles.checkMark}>
                    {item.run.id === selectedRunId && (
                      <Check size={CHECK_MARK_SIZE} color={colors.accent} />
                    )}
                  </View>
                  <Touchable
                    role="radio"
                    aria-checked={item.run.id === selectedRunId}
                    onPress={() => navigation.popTo('RunDetail', { watchId, runId: item.run.id })}
                    style={styles.summary}
                  >
                    <RunSummary history={history} runHistory={item} />
                  </Touchable>
                  <IconButton
                    Icon={Pencil}
                    accessibilityLabel={`Rename ${formatRunName(history, item)}`}
                    onPress={() => navigation.navigate('RunForm', { watchId, runId: item.run.id })}
                  />
                </View>
              </CardRow>
            )}
          />
        </Screen>
      )}
    </WatchHistoryLoader>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginRight: -SPACING.sm },
  checkMark: { width: CHECK_MARK_SIZE },
  summary: { flex: 1 },
});
