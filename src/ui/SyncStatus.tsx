import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertText } from './AlertText';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { SPACING } from './theme';
import { useSettings } from '../queries/useSettings';
import { useAutoSync } from '../time/useAutoSync';
import { useSyncStatus } from '../time/useSyncStatus';

const LEVEL_COLORS = { synced: 'success', stale: 'warning', unsynced: 'error' } as const;

interface SyncStatusProps {
  /** Whether the screen has a Sync button of its own. */
  hasSyncButton?: boolean;
}

/** Shows how far the reference time can be trusted, and auto-syncs on coming into view. */
export function SyncStatus({ hasSyncButton = false }: SyncStatusProps): ReactNode {
  const isFocused = useIsFocused();
  const { autoSync } = useSettings();
  const { text, failureText, level, isSyncing, startSync } = useSyncStatus(isFocused);
  useAutoSync(isFocused);
  const shouldOfferSync =
    !hasSyncButton && (!autoSync || level !== 'synced' || failureText !== null);

  return (
    <View style={styles.status}>
      <View style={styles.line}>
        <Text aria-hidden variant="caption" color={LEVEL_COLORS[level]} style={styles.indicator}>
          ●
        </Text>
        <Text variant="caption" color="textMuted">
          {text}
        </Text>
      </View>
      {failureText !== null && (
        <AlertText variant="caption" align="center">
          {failureText}
        </AlertText>
      )}
      {level === 'stale' && (
        <Text variant="caption" color="warning" align="center">
          This sync is stale – sync again for full accuracy
        </Text>
      )}
      {shouldOfferSync && (
        <TextButton
          title={isSyncing ? 'Syncing…' : 'Sync'}
          isDisabled={isSyncing}
          onPress={startSync}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: 2 },
  line: { flexDirection: 'row', maxWidth: '100%', gap: SPACING.xs },
  indicator: { flexShrink: 0 },
});
