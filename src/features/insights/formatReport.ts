import { describeChoice, describeTolerance } from './insightTexts';
import { adviseOvernightPosition } from '../../domain/adviseOvernightPosition';
import type { Insights } from '../../domain/computeInsights';
import { estimateRunRate, type RateEstimate } from '../../domain/estimateRate';
import { formatMakerAndModel } from '../../domain/formatMakerAndModel';
import { formatConfidence, formatDuration, formatEstimateValue } from '../../domain/numberFormats';
import { POSITION_LABELS } from '../../domain/positionLabels';
import { formatRunDates, formatRunName } from '../../domain/runFormats';
import type { WatchHistory } from '../../domain/types';

const MAX_RUN_COUNT = 5;

/** Returns a plain-text report. It omits all notes, which can hold serial numbers. */
export function formatReport(
  history: WatchHistory,
  { allRunsRate, positionRates }: Insights,
  formatDate: (epochMs: number) => string,
): string {
  const { watch, runs } = history;
  const advice = adviseOvernightPosition(positionRates);
  const positionLines = positionRates.map(
    ({ position, estimate }) => `${POSITION_LABELS[position]}: ${describeRate(estimate)}`,
  );
  const runLines = runs
    .slice(-MAX_RUN_COUNT)
    .reverse()
    .map(runHistory => {
      const estimate = estimateRunRate(runHistory.measurements);
      const name = formatRunName(history, runHistory);
      return `${name} (${formatRunDates(runHistory, formatDate)}): ${estimate ? describeRate(estimate) : 'not enough data'}`;
    });

  const sections = [
    [watch.name, formatMakerAndModel(watch), watch.movement && `Movement: ${watch.movement}`],
    [
      `All runs: ${describeRate(allRunsRate)}`,
      watch.tolerance && describeTolerance(allRunsRate, watch.tolerance),
    ],
    positionLines.length > 0 ? ['By position', ...positionLines] : [],
    advice.status === 'ready' ? advice.choices.map(describeChoice) : [],
    [
      runs.length > MAX_RUN_COUNT ? `Last ${MAX_RUN_COUNT} of ${runs.length} runs` : 'By run',
      ...runLines,
    ],
    ['s/d: seconds a day gained (+) or lost (−). Recorded with Watch Accuracy.'],
  ];
  return sections
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

function describeRate(estimate: RateEstimate): string {
  return `${formatEstimateValue(estimate)} ${formatConfidence(estimate)} over ${formatDuration(estimate.totalDays)}`;
}
