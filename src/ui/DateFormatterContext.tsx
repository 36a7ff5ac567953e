import { createContext, type ReactNode, useContext, useMemo } from 'react';

import { createDateFormatter, type DateFormatter } from '../domain/createDateFormatter';
import { MS_PER_MINUTE } from '../domain/timeUnits';
import { getLocalDayIndex } from '../domain/timeZones';
import { useSettings } from '../queries/useSettings';
import { useServices } from '../services/ServicesContext';
import { useReferenceTick } from '../time/useReferenceTick';

const DateFormatterContext = createContext<DateFormatter | null>(null);

/** Reads the date, zone and language again each minute and on each return to the foreground. */
export function DateFormatterProvider({ children }: { children: ReactNode }): ReactNode {
  const { locale } = useServices();
  const { use24h } = useSettings();
  const time = useReferenceTick(MS_PER_MINUTE, true);
  const languageTag = locale.getLanguageTag();
  const timeZone = locale.getTimeZone();
  const todayIndex = getLocalDayIndex(time, timeZone);
  const formatter = useMemo(
    () => createDateFormatter({ languageTag, timeZone, use24h, todayIndex }),
    [languageTag, timeZone, use24h, todayIndex],
  );
  return <DateFormatterContext value={formatter}>{children}</DateFormatterContext>;
}

export function useDateFormatter(): DateFormatter {
  const formatter = useContext(DateFormatterContext);
  if (formatter === null) {
    throw new Error('useDateFormatter was called outside a DateFormatterProvider');
  }
  return formatter;
}
