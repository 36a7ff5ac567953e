import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { findLastEndedRun } from '../../../domain/historyLookups';
import type { WatchHistory } from '../../../domain/types';
import { Card } from '../../../ui/Card';
import type { WatchScreenProps } from '../../../ui/routes';
import { Text } from '../../../ui/Text';
import { TextButton } from '../../../ui/TextButton';

/** Takes the charts' space while the watch has no open run. */
export function EmptyRunCard({ history }: { history: WatchHistory }): ReactNode {
  const navigation = useNavigation<WatchScreenProps<'RunDetail'>['navigation']>();
  const lastRun = findLastEndedRun(history);
  return (
    <Card>
      <Text variant="headline">
        {lastRun ? 'The next measurement starts a new run' : 'Take the first measurement'}
      </Text>
      <Text color="textMuted">
        Measure now, and again at least 6 hours later, to see the daily rate.
      </Text>
      {lastRun && (
        <TextButton
          title="Show the last run"
          onPress={() => navigation.setParams({ runId: lastRun.run.id })}
        />
      )}
    </Card>
  );
}
