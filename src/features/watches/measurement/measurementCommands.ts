import type { MeasurementLocation } from '../../../domain/historyLookups';
import { deleteMeasurement, isPositionBoundary } from '../../../domain/measurementEdits';
import { joinWithPreviousRun, splitRun } from '../../../domain/runEdits';
import type { HistoryEdit } from '../../../queries/useEditHistory';
import type { ButtonProps } from '../../../ui/Button';

/** An edit that the user confirms first. */
export interface MeasurementCommand {
  title: string;
  consequence: string;
  confirmButton: Pick<ButtonProps, 'title' | 'variant'>;
  edit: HistoryEdit;
}

/** Returns a join for a run's first measurement, a split for the others, and null for a watch's first. */
export function createSplitOrJoinCommand(
  { measurement, measurementIndex, runHistory: { run }, previousRun }: MeasurementLocation,
  createId: () => string,
): MeasurementCommand | null {
  if (measurementIndex > 0) {
    return {
      title: 'Start a new run here',
      consequence:
        'Do this if the watch stopped or was set before this measurement. It and the later ones move to a new run.',
      confirmButton: { title: 'Start new run' },
      edit: history => splitRun(history, measurement.id, createId()),
    };
  }
  if (previousRun === undefined) {
    return null;
  }
  const hasTwoLabels = run.label !== null && previousRun.run.label !== null;
  const labelNotice = hasTwoLabels ? ` The joined run is named “${previousRun.run.label}”.` : '';
  return {
    title: 'Join with previous run',
    consequence: `Do this only if the watch kept running and was not set between the two runs.${labelNotice}`,
    confirmButton: { title: 'Join runs' },
    edit: history => joinWithPreviousRun(history, run.id),
  };
}

export function createDeleteCommand(location: MeasurementLocation): MeasurementCommand {
  return {
    title: 'Delete measurement',
    consequence: `${describeDeletion(location)} This can't be undone.`,
    confirmButton: { title: 'Delete', variant: 'destructive' },
    edit: history => deleteMeasurement(history, location.measurement.id),
  };
}

function describeDeletion(location: MeasurementLocation): string {
  if (location.runHistory.measurements.length === 1) {
    return 'It is the only measurement in its run, so the run is deleted too.';
  }
  if (isPositionBoundary(location)) {
    return "The watch was in different positions before and after it, so the joined interval's position becomes Other.";
  }
  return 'Rates are worked out again without it.';
}
