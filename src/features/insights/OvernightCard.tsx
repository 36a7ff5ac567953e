import type { ReactNode } from 'react';

import { describeChoice, describeMissingIntervals, formatChoicePositions } from './insightTexts';
import type { OvernightAdvice } from '../../domain/adviseOvernightPosition';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

export function OvernightCard({ advice }: { advice: OvernightAdvice }): ReactNode {
  return (
    <Card title="Best overnight position">
      {advice.status === 'ready' ? (
        <>
          <Text variant="headline">{formatChoicePositions(advice.choices)}</Text>
          {advice.choices.map(choice => (
            <Text key={choice.position}>{describeChoice(choice)}</Text>
          ))}
        </>
      ) : (
        <>
          <Text>To find it, measure before and after each of these, at least 6 hours apart:</Text>
          {advice.missingIntervals.map(missing => (
            <Text key={missing.position} variant="label">
              {describeMissingIntervals(missing)}
            </Text>
          ))}
        </>
      )}
    </Card>
  );
}
