import type { MissingIntervals, OvernightChoice } from '../../domain/adviseOvernightPosition';
import { checkTolerance } from '../../domain/checkTolerance';
import type { RateEstimate } from '../../domain/estimateRate';
import { formatCount, formatRate, formatTolerance } from '../../domain/numberFormats';
import { formatPositionInline, POSITION_LABELS } from '../../domain/positionLabels';
import type { Tolerance } from '../../domain/types';

export function describeTolerance(estimate: RateEstimate, tolerance: Tolerance): string {
  const range = formatTolerance(tolerance);
  const caveat = estimate.halfWidthSecPerDay === null ? ' so far. Measure again to be sure' : '';
  switch (checkTolerance(estimate, tolerance)) {
    case 'inside':
      return `Inside its tolerance of ${range}${caveat}.`;
    case 'outside':
      return `Outside its tolerance of ${range}${caveat}.`;
    case 'inconclusive':
      return `Too close to tell: the ± crosses a limit of its tolerance of ${range}.`;
  }
}

/** Returns "Crown up", or "Crown up or dial up". */
export function formatChoicePositions([best, ...others]: readonly OvernightChoice[]): string {
  return [
    POSITION_LABELS[best.position],
    ...others.map(({ position }) => formatPositionInline(position)),
  ].join(' or ');
}

export function describeChoice({ position, netRateSecPerDay }: OvernightChoice): string {
  return `Worn by day and left ${formatPositionInline(position)} at night, it should run at about ${formatRate(netRateSecPerDay)}.`;
}

export function describeMissingIntervals({ position, intervalCount }: MissingIntervals): string {
  return position === 'onWrist'
    ? `${formatCount(intervalCount, 'more day')} on the wrist`
    : `${formatCount(intervalCount, 'more night')} ${formatPositionInline(position)}`;
}
