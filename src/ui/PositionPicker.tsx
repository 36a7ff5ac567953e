import type { ReactNode } from 'react';

import { ChipGroup } from './ChipGroup';
import type { SelectionProps } from './SelectionProps';
import { POSITION_LABELS } from '../domain/positionLabels';
import { type Position, POSITIONS } from '../domain/types';

export const POSITION_OPTIONS = POSITIONS.map(value => ({ value, title: POSITION_LABELS[value] }));

export function PositionPicker(props: Omit<SelectionProps<Position>, 'options'>): ReactNode {
  return <ChipGroup options={POSITION_OPTIONS} {...props} />;
}
