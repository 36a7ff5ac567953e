import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { POSITION_LABELS } from '../../../domain/positionLabels';
import type { Position } from '../../../domain/types';
import { PositionPicker } from '../../../ui/PositionPicker';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

const NEXT_POSITION_QUESTION = 'Where will it be until the next measurement?';
const PREVIOUS_POSITION_QUESTION = 'Where has it been since last time?';

interface PositionQuestionProps {
  position: Position;
  onSelect: (position: Position) => void;
  /** The position of the interval that just ended. Undefined for a run's first measurement. */
  previousPosition: Position | undefined;
  onCorrectPrevious: (position: Position) => void;
}

export function PositionQuestion({
  position,
  onSelect,
  previousPosition,
  onCorrectPrevious,
}: PositionQuestionProps): ReactNode {
  const [isCorrecting, setIsCorrecting] = useState(false);

  if (isCorrecting && previousPosition !== undefined) {
    return (
      <View style={styles.question}>
        <Text variant="label" color="accent">
          {PREVIOUS_POSITION_QUESTION}
        </Text>
        <PositionPicker
          accessibilityLabel={PREVIOUS_POSITION_QUESTION}
          value={previousPosition}
          onChange={correctedPosition => {
            onCorrectPrevious(correctedPosition);
            setIsCorrecting(false);
          }}
        />
      </View>
    );
  }

  return (
    <View style={styles.question}>
      {previousPosition === undefined ? (
        <Text variant="label">{NEXT_POSITION_QUESTION}</Text>
      ) : (
        // The question is part of the touch target, since the line below it is too small alone.
        <Touchable onPress={() => setIsCorrecting(true)}>
          <Text variant="label">{NEXT_POSITION_QUESTION}</Text>
          <Text variant="caption" color="textMuted">
            Since last time: {POSITION_LABELS[previousPosition]} ·{' '}
            <Text variant="caption" color="accent" style={styles.link}>
              Change
            </Text>
          </Text>
        </Touchable>
      )}
      <PositionPicker
        accessibilityLabel={NEXT_POSITION_QUESTION}
        value={position}
        onChange={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.sm },
  link: { fontWeight: '600' },
});
