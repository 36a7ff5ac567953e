import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tag } from './Tag';

export function UnsyncedBadge(): ReactNode {
  return (
    <View style={styles.badge}>
      <Tag text="Unsynced" severity="warning" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', marginTop: 2 },
});
