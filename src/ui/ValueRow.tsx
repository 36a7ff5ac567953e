import type { ReactNode } from 'react';

import { SplitRow } from './SplitRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ValueRowProps {
  title: string;
  value: string;
  /** Opens the setting's editor. */
  onPress: () => void;
}

export function ValueRow({ title, value, onPress }: ValueRowProps): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <SplitRow
        leading={<Text>{title}</Text>}
        trailing={
          <Text variant="label" color="accent">
            {value}
          </Text>
        }
      />
    </Touchable>
  );
}
