import { useState } from 'react';

import { findCurrentRun } from '../../domain/historyLookups';
import { getUtcOffsetMinutes } from '../../domain/timeZones';
import type { WatchHistory } from '../../domain/types';
import { useServices } from '../../services/ServicesContext';
import { useReferenceClock } from '../../time/useReferenceClock';

export type ZoneAnswer = 'leftAlone' | 'hourHandMoved' | 'setAgain';

export interface ZoneQuestion {
  /** The zone that the hands showed at the last measurement. */
  watchUtcOffsetMinutes: number;
  deviceUtcOffsetMinutes: number;
}

export interface WatchZone {
  /** The zone in which the target is displayed. */
  watchUtcOffsetMinutes: number;
  deviceUtcOffsetMinutes: number;
  /** A watch that was set shows the phone's zone, and its measurement starts a run. */
  wasSetAgain: boolean;
  setWasSetAgain: (wasSetAgain: boolean) => void;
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
  const [wasHourHandMoved, setWasHourHandMoved] = useState(false);
  const [wasSetAgain, setWasSetAgain] = useState(false);

  const storedUtcOffsetMinutes = run?.watchUtcOffsetMinutes ?? deviceUtcOffsetMinutes;
  const question = {
    watchUtcOffsetMinutes: storedUtcOffsetMinutes,
    deviceUtcOffsetMinutes,
  };
  return {
    watchUtcOffsetMinutes:
      wasHourHandMoved || wasSetAgain ? deviceUtcOffsetMinutes : storedUtcOffsetMinutes,
    deviceUtcOffsetMinutes,
    wasSetAgain,
    setWasSetAgain,
    question: isAsking ? question : null,
    answerQuestion: answer => {
      setWasHourHandMoved(answer === 'hourHandMoved');
      setWasSetAgain(answer === 'setAgain');
      setIsAsking(false);
    },
    reopenQuestion: () => setIsAsking(true),
  };
}
