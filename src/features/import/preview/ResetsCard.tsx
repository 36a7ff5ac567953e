import type { ReactNode } from 'react';

import { ExpandableList } from './ExpandableList';
import { QuestionCard } from './QuestionCard';
import { formatOffset } from '../../../domain/numberFormats';
import type { SuspectedReset } from '../../../formats/importTypes';
import { useDateFormatter } from '../../../ui/DateFormatterContext';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';

interface ResetsCardProps {
  resets: readonly SuspectedReset[];
  confirmedLineNumbers: readonly number[];
  onChange: (confirmedLineNumbers: number[]) => void;
}

export function ResetsCard({ resets, confirmedLineNumbers, onChange }: ResetsCardProps): ReactNode {
  const { formatDate } = useDateFormatter();
  const confirmedSet = new Set(confirmedLineNumbers);
  const lineNumbers = resets.map(({ lineNumber }) => lineNumber);

  function setConfirmed(lineNumber: number, isConfirmed: boolean): void {
    const otherLineNumbers = confirmedLineNumbers.filter(other => other !== lineNumber);
    onChange(isConfirmed ? [...otherLineNumbers, lineNumber] : otherLineNumbers);
  }

  return (
    <QuestionCard
      question="The offset jumps. Was the watch set?"
      isAnswered={confirmedSet.size > 0}
    >
      <Text variant="caption" color="textMuted">
        If it was, start a new run there. Otherwise the jump counts towards its rate.
      </Text>
      {resets.length > 1 && (
        <SwitchRow
          title={`New runs at all ${resets.length} jumps`}
          value={lineNumbers.every(lineNumber => confirmedSet.has(lineNumber))}
          onChange={isConfirmed => onChange(isConfirmed ? lineNumbers : [])}
        />
      )}
      <ExpandableList
        items={resets}
        pluralName="jumps"
        renderItem={({ lineNumber, watchName, referenceAt, previousOffsetSec, offsetSec }) => (
          <SwitchRow
            title={`New run on ${formatDate(referenceAt)}`}
            description={`${formatOffset(previousOffsetSec, 1)} to ${formatOffset(offsetSec, 1)} · ${watchName}, line ${lineNumber}`}
            value={confirmedSet.has(lineNumber)}
            onChange={isConfirmed => setConfirmed(lineNumber, isConfirmed)}
          />
        )}
      />
    </QuestionCard>
  );
}
