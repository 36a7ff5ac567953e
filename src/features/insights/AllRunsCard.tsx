import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { describeTolerance } from './insightTexts';
import { checkTolerance } from '../../domain/checkTolerance';
import type { RateEstimate } from '../../domain/estimateRate';
import { getToleranceTag } from '../../domain/getRateTag';
import { formatDuration } from '../../domain/numberFormats';
import type { Watch } from '../../domain/types';
import { ApproximateNotice } from '../../ui/ApproximateNotice';
import { Card } from '../../ui/Card';
import { RateText } from '../../ui/RateText';
import type { RootNavigation } from '../../ui/routes';
import { StatusTag } from '../../ui/StatusTag';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { WrappingRow } from '../../ui/WrappingRow';

export function AllRunsCard({
  watch,
  estimate,
}: {
  watch: Watch;
  estimate: RateEstimate;
}): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { tolerance } = watch;
  const isInsideTolerance = tolerance !== null && checkTolerance(estimate, tolerance) === 'inside';
  return (
    <Card title={`All runs · ${formatDuration(estimate.totalDays)}`}>
      <WrappingRow>
        <RateText variant="figure" estimate={estimate} shouldShowConfidence />
        {isInsideTolerance ? (
          <Tag {...getToleranceTag(tolerance)} />
        ) : (
          <StatusTag watch={watch} estimate={estimate} />
        )}
      </WrappingRow>
      {estimate.isApproximate && <ApproximateNotice />}
      {tolerance === null ? (
        <TextButton
          title="Add its maker's tolerance"
          onPress={() => navigation.navigate('WatchForm', { watchId: watch.id })}
        />
      ) : (
        <Text color={isInsideTolerance ? 'text' : 'warning'}>
          {describeTolerance(estimate, tolerance)}
        </Text>
      )}
    </Card>
  );
}
