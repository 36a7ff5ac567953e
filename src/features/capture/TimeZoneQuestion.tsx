import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';

import type { ZoneAnswer, ZoneQuestion } from './useWatchZone';
import { formatUtcOffset } from '../../domain/formatClockTime';
import { Button } from '../../ui/Button';
import { MessageView } from '../../ui/MessageView';

interface TimeZoneQuestionProps extends ZoneQuestion {
  onAnswer: (answer: ZoneAnswer) => void;
}

export function TimeZoneQuestion({
  watchUtcOffsetMinutes,
  deviceUtcOffsetMinutes,
  isWholeHourChange,
  onAnswer,
}: TimeZoneQuestionProps): ReactNode {
  const deviceZone = formatUtcOffset(deviceUtcOffsetMinutes);
  const watchZone = formatUtcOffset(watchUtcOffsetMinutes);
  return (
    <MessageView
      Icon={Globe}
      title="Your phone's time has changed"
      message={`It is now on ${deviceZone}. This watch was on ${watchZone} when you last measured it. What have you done with it since?`}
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
