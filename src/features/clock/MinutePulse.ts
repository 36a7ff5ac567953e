import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { MS_PER_MINUTE, MS_PER_SECOND } from '../../domain/timeUnits';
import { useServices } from '../../services/ServicesContext';
import { useReferenceClock } from '../../time/useReferenceClock';
import { useReferenceTick } from '../../time/useReferenceTick';

const FIRST_PULSE_SECOND = 55;

/** A later pulse, as after a return to the screen in mid-second, would set a watch wrong. */
const MAX_PULSE_DELAY_MS = 150;

/** Plays a haptic pulse on each of the five seconds before a minute, and a heavy one on it. */
export function MinutePulse(): null {
  const { haptics } = useServices();
  const clock = useReferenceClock();
  const tickTime = useReferenceTick(MS_PER_SECOND, useIsFocused());

  useEffect(() => {
    if (clock.getTime() - tickTime > MAX_PULSE_DELAY_MS) {
      return;
    }
    const second = (tickTime % MS_PER_MINUTE) / MS_PER_SECOND;
    if (second === 0) {
      haptics.playPulse('heavy');
    } else if (second >= FIRST_PULSE_SECOND) {
      haptics.playPulse('light');
    }
  }, [clock, haptics, tickTime]);

  return null;
}
