import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SelectionProps } from './SelectionProps';
import { Text } from './Text';
import { RADII, SPACING } from './theme';
import { Touchable } from './Touchable';

const TRACK_PADDING = 2;

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.track}>
      {options.map(option => (
        <Touchable
          key={option.title}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <Text
            variant="label"
            align="center"
            style={option.value !== value && styles.unselectedTitle}
          >
            {option.title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADII.control,
    backgroundColor: colors.border,
  },
  segment: {
    flexGrow: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.surface },
  unselectedTitle: { fontWeight: '400' },
}));
