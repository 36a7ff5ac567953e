import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MS_PER_MINUTE, MS_PER_SECOND } from '../../domain/timeUnits';
import { useIsForeground } from '../../services/useIsForeground';
import { useReferenceClock } from '../../time/useReferenceClock';
import { useReferenceTick } from '../../time/useReferenceTick';

/**
 * Returns a value whose fractional part is the elapsed part of the reference minute. It is animated
 * on the UI thread, and realigned each second so that it follows a new sync.
 */
export function useMinuteProgress(): SharedValue<number> {
  const clock = useReferenceClock();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const tickTime = useReferenceTick(MS_PER_SECOND, isFocused);
  const progress = useSharedValue(computeProgress(tickTime));

  useEffect(() => {
    if (!isFocused || !isForeground) {
      return;
    }
    const startProgress = computeProgress(clock.getTime());
    progress.set(startProgress);
    progress.set(withTiming(startProgress + 1, { duration: MS_PER_MINUTE, easing: Easing.linear }));
    return () => cancelAnimation(progress);
  }, [clock, progress, isFocused, isForeground, tickTime]);

  return progress;
}

function computeProgress(time: number): number {
  return (time % MS_PER_MINUTE) / MS_PER_MINUTE;
}
