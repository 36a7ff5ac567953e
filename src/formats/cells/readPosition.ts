import { quoteCell } from './cellMessages';
import { foldKeyword } from './textNormalization';
import { POSITION_LABELS } from '../../domain/positionLabels';
import { type Position, POSITIONS } from '../../domain/types';
import type { RowReporter } from '../createRowReporter';

/** Folded spellings besides the app's own. A numeral is the one on top, with the crown at 3. */
const SYNONYMS: Record<Position, readonly string[]> = {
  onWrist: ['wrist', 'worn', 'wearing', 'wear', 'getragen', 'amarm'],
  dialUp: ['du', 'faceup', 'zifferblattoben'],
  dialDown: ['dd', 'facedown', 'zifferblattunten'],
  crownUp: ['cu', '3u', '3up', 'kroneoben'],
  crownDown: ['cd', '9u', '9up', 'kroneunten'],
  crownLeft: ['cl', '6u', '6up', 'kronelinks'],
  crownRight: ['cr', '12u', '12up', 'kronerechts'],
  other: ['', 'winder'],
};

const POSITIONS_BY_KEYWORD = new Map(
  POSITIONS.flatMap(position =>
    [position, POSITION_LABELS[position], ...SYNONYMS[position]].map(
      spelling => [foldKeyword(spelling), position] as const,
    ),
  ),
);

/** An empty cell is `other`. So is an unknown position, which is reported. */
export function readPosition(cell: string, { reportChanged }: RowReporter): Position {
  const position = POSITIONS_BY_KEYWORD.get(foldKeyword(cell));
  if (position === undefined) {
    reportChanged(`The position ${quoteCell(cell)} is imported as ${POSITION_LABELS.other}.`);
  }
  return position ?? 'other';
}
