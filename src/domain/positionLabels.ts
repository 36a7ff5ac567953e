import type { Position } from './types';

export const POSITION_LABELS: Record<Position, string> = {
  onWrist: 'On wrist',
  dialUp: 'Dial up',
  dialDown: 'Dial down',
  crownUp: 'Crown up',
  crownDown: 'Crown down',
  crownLeft: 'Crown left',
  crownRight: 'Crown right',
  other: 'Other',
};

/** Returns the label for use inside a sentence, such as "dial up". */
export function formatPositionInline(position: Position): string {
  return POSITION_LABELS[position].toLowerCase();
}
