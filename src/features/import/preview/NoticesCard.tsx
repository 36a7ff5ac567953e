import type { ReactNode } from 'react';

import { ExpandableList } from './ExpandableList';
import type { RowNotice } from '../../../formats/importTypes';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';

interface NoticesCardProps {
  title: string;
  notices: readonly RowNotice[];
}

export function NoticesCard({ title, notices }: NoticesCardProps): ReactNode {
  if (notices.length === 0) {
    return null;
  }
  return (
    <Card title={title}>
      <ExpandableList
        items={notices}
        pluralName="rows"
        renderItem={({ lineNumber, message }) => (
          <Text>
            <Text variant="label">Line {lineNumber}:</Text> {message}
          </Text>
        )}
      />
    </Card>
  );
}
