import type { ReactNode } from 'react';

import { CaptureHeader } from './CaptureHeader';
import { CaptureSession, type CaptureSessionProps } from './CaptureSession';
import { TimeZoneQuestion } from './TimeZoneQuestion';
import { useWatchZone } from './useWatchZone';
import { Screen } from '../../ui/Screen';

/** Measures one watch, after the time zone question if one is due. */
export function WatchCapture(props: Omit<CaptureSessionProps, 'zone'>): ReactNode {
  const zone = useWatchZone(props.history);
  if (zone.question === null) {
    return <CaptureSession zone={zone} {...props} />;
  }
  return (
    <Screen>
      <CaptureHeader watch={props.history.watch} batchStep={props.batchStep} />
      <TimeZoneQuestion {...zone.question} onAnswer={zone.answerQuestion} />
    </Screen>
  );
}
