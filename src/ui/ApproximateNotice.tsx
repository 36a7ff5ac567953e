import type { ReactNode } from 'react';

import { Text } from './Text';

/** Explains the ≈ before a rate. */
export function ApproximateNotice(): ReactNode {
  return (
    <Text variant="caption" color="warning">
      Approximate: this rate starts or ends on an unsynced measurement.
    </Text>
  );
}
