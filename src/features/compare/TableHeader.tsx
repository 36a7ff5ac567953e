import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TableColumns } from './TableColumns';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../ui/theme';

interface TableHeaderProps {
  isClosestFirst: boolean;
  onToggleOrder: () => void;
}

export function TableHeader({ isClosestFirst, onToggleOrder }: TableHeaderProps): ReactNode {
  return (
    <TableColumns
      watch={<ColumnTitle title="Watch" />}
      rate={
        <TextButton
          title="s/d"
          accessibilityLabel={`Sorted ${isClosestFirst ? 'closest to' : 'furthest from'} zero first. Reverse the order`}
          TrailingIcon={isClosestFirst ? ArrowUp : ArrowDown}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          onPress={onToggleOrder}
        />
      }
      count={<ColumnTitle title="Count" />}
      days={<ColumnTitle title="Days" />}
    />
  );
}

function ColumnTitle({ title }: { title: string }): ReactNode {
  return (
    <Text
      variant="caption"
      color="textMuted"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.title}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: SPACING.sm },
});
