import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';

import type { ZoneAnswer, ZoneQuestion } from './useWatchZone';
import { formatUtcOffset } from '../../domain/formatClockTime';
import { MINUTES_PER_HOUR } from '../../domain/timeUnits';
import { Button } from '../../ui/Button';
import { MessageView } from '../../ui/MessageView';

interface TimeZoneQuestionProps extends ZoneQuestion {
  onAnswer: (answer: ZoneAnswer) => void;
}

export function TimeZoneQuestion({
  watchUtcOffsetMinutes,
  deviceUtcOffsetMinutes,
  onAnswer,
}: TimeZoneQuestionProps): ReactNode {
  const deviceZone = formatUtcOffset(deviceUtcOffsetMinutes);
  const differenceMinutes = deviceUtcOffsetMinutes - watchUtcOffsetMinutes;
  const isWholeHourChange = differenceMinutes !== 0 && differenceMinutes % MINUTES_PER_HOUR === 0;
  const watchZone =
    differenceMinutes === 0 ? 'still on that time' : `on ${formatUtcOffset(watchUtcOffsetMinutes)}`;
  return (
    <MessageView
      Icon={Globe}
      title="Your phone's time has changed"
      message={`It is now on ${deviceZone}. This watch was ${watchZone} when you last measured it. What have you done with it since?`}
    >
      <Button variant="secondary" title="I left it alone" onPress={() => onAnswer('leftAlone')} />
      {isWholeHourChange && (
        <Button
          variant="secondary"
          title="I moved only the hour hand"
          onPress={() => onAnswer('hourHandMoved')}
        />
      )}
      <Button variant="secondary" title="I set it again" onPress={() => onAnswer('setAgain')} />
    </MessageView>
  );
}
