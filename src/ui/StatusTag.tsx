import type { ReactNode } from 'react';

import { Tag } from './Tag';
import type { RateEstimate } from '../domain/estimateRate';
import { getRateTag } from '../domain/getRateTag';
import type { Watch } from '../domain/types';
import { useSettings } from '../queries/useSettings';

interface StatusTagProps {
  watch: Watch;
  estimate: RateEstimate;
}

export function StatusTag({ watch, estimate }: StatusTagProps): ReactNode {
  return <Tag {...getRateTag(estimate.rateSecPerDay, useSettings(), watch.tolerance)} />;
}
