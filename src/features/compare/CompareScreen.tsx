import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createComparisonRow, sortByClosenessToZero } from './comparisonRows';
import { TableHeader } from './TableHeader';
import { TableRow } from './TableRow';
import type { PositionFilter } from '../../domain/types';
import { useWatchOverviews } from '../../queries/useWatchOverviews';
import { Button } from '../../ui/Button';
import { CardRow } from '../../ui/CardRow';
import { List } from '../../ui/List';
import { MessageView } from '../../ui/MessageView';
import { PositionFilterBar } from '../../ui/PositionFilterBar';
import type { RootNavigation } from '../../ui/routes';
import { SPACING } from '../../ui/theme';

export function CompareScreen(): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { active } = useWatchOverviews();
  const [filter, setFilter] = useState<PositionFilter>('all');
  const [isClosestFirst, setIsClosestFirst] = useState(true);
  const rows = useMemo(
    () => active.map(overview => createComparisonRow(overview, filter)),
    [active, filter],
  );

  if (rows.length === 0) {
    return (
      <MessageView
        Icon={Scale}
        title="No watches to compare"
        message="Add your watches and measure them to see which keeps the best time."
      >
        <Button title="Add a watch" onPress={() => navigation.navigate('WatchForm')} />
      </MessageView>
    );
  }

  return (
    <List
      data={sortByClosenessToZero(rows, isClosestFirst)}
      keyExtractor={({ watch }) => watch.id}
      ListHeaderComponent={
        <View style={styles.header}>
          <PositionFilterBar value={filter} onChange={setFilter} />
          <CardRow isFirst isLast={false}>
            <TableHeader
              isClosestFirst={isClosestFirst}
              onToggleOrder={() => setIsClosestFirst(!isClosestFirst)}
            />
          </CardRow>
        </View>
      }
      renderItem={({ item, index }) => (
        <CardRow isFirst={false} isLast={index === rows.length - 1}>
          <TableRow {...item} />
        </CardRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.md },
});
