import { useState } from 'react';

import { findCurrentRun } from '../../domain/historyLookups';
import { MINUTES_PER_HOUR } from '../../domain/timeUnits';
import { getUtcOffsetMinutes } from '../../domain/timeZones';
import type { WatchHistory } from '../../domain/types';
import { useServices } from '../../services/ServicesContext';
import { useReferenceClock } from '../../time/useReferenceClock';

export type ZoneAnswer = 'leftAlone' | 'hourHandMoved' | 'setAgain';

export interface ZoneQuestion {
  /** The zone that the hands showed at the last measurement. */
  watchUtcOffsetMinutes: number;
  deviceUtcOffsetMinutes: number;
  /** Whether moving only the hour hand can bring the watch to the phone's zone. */
  isWholeHourChange: boolean;
}

export interface WatchZone {
  /** The zone in which the target is displayed. */
  watchUtcOffsetMinutes: number;
  deviceUtcOffsetMinutes: number;
  wasSetAgain: boolean;
  /** Null unless the user must answer before measuring. */
  question: ZoneQuestion | null;
  answerQuestion: (answer: ZoneAnswer) => void;
  reopenQuestion: () => void;
}

/** Works out which zone the watch's hands show. The answer is stored with the measurement. */
export function useWatchZone(history: WatchHistory): WatchZone {
  const { locale } = useServices();
  const clock = useReferenceClock();
  const run = findCurrentRun(history)?.run;
  // Fixed when capture opens, so that a change during it is asked about the next time.
  const [deviceUtcOffsetMinutes] = useState(() =>
    getUtcOffsetMinutes(clock.getTime(), locale.getTimeZone()),
  );
  const [isAsking, setIsAsking] = useState(
    run !== undefined && run.deviceUtcOffsetMinutes !== deviceUtcOffsetMinutes,
  );
  const [answer, setAnswer] = useState<ZoneAnswer>('leftAlone');

  const storedUtcOffsetMinutes = run?.watchUtcOffsetMinutes ?? deviceUtcOffsetMinutes;
  const question = {
    watchUtcOffsetMinutes: storedUtcOffsetMinutes,
    deviceUtcOffsetMinutes,
    isWholeHourChange: (deviceUtcOffsetMinutes - storedUtcOffsetMinutes) % MINUTES_PER_HOUR === 0,
  };
  return {
    watchUtcOffsetMinutes: answer === 'leftAlone' ? storedUtcOffsetMinutes : deviceUtcOffsetMinutes,
    deviceUtcOffsetMinutes,
    wasSetAgain: answer === 'setAgain',
    question: isAsking ? question : null,
    answerQuestion: newAnswer => {
      setAnswer(newAnswer);
      setIsAsking(false);
    },
    reopenQuestion: () => setIsAsking(true),
  };
}
