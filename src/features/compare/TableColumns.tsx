import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SplitRow } from '../../ui/SplitRow';

const NUMBER_COLUMNS_WIDTH = 146;

interface TableColumnsProps {
  watch: ReactNode;
  rate: ReactNode;
  count: ReactNode;
  days: ReactNode;
}

/** Aligns the header's cells with the rows'. With large text the numbers move below the name. */
export function TableColumns({ watch, rate, count, days }: TableColumnsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <SplitRow
      leading={watch}
      trailing={
        <View style={[styles.numbers, { width: NUMBER_COLUMNS_WIDTH * fontScale }]}>
          <View style={styles.rateCell}>{rate}</View>
          <View style={styles.cell}>{count}</View>
          <View style={styles.cell}>{days}</View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  numbers: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', marginLeft: 'auto' },
  rateCell: { flex: 3, alignItems: 'flex-end' },
  cell: { flex: 2, alignItems: 'flex-end' },
});
