import { useTheme } from '@rneui/themed';
import type { ReactNode } from 'react';

import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';

interface QuestionCardProps {
  question: string;
  isAnswered: boolean;
  children: ReactNode;
}

/** Stands out until it is answered. */
export function QuestionCard({ question, isAnswered, children }: QuestionCardProps): ReactNode {
  const { colors } = useTheme().theme;
  return (
    <Card style={!isAnswered && { borderColor: colors.warning }}>
      <Text role="heading" variant="label" color={isAnswered ? 'text' : 'warning'}>
        {question}
      </Text>
      {children}
    </Card>
  );
}
