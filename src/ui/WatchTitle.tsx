import type { ReactNode } from 'react';

import { Text } from './Text';
import { formatMakerAndModel } from '../domain/formatMakerAndModel';
import type { Watch } from '../domain/types';

export function WatchTitle({ watch }: { watch: Watch }): ReactNode {
  const makerAndModel = formatMakerAndModel(watch);
  return (
    <>
      <Text variant="headline">{watch.name}</Text>
      {makerAndModel !== '' && (
        <Text variant="caption" color="textMuted">
          {makerAndModel}
        </Text>
      )}
    </>
  );
}
