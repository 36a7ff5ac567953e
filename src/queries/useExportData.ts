import { type DatabaseMutation, useDatabaseMutation } from './useDatabaseMutation';
import { formatIsoDateTime } from '../domain/formatIsoDateTime';
import { convertToLocalTime } from '../domain/timeZones';
import { formatExportCsv } from '../formats/export/formatExportCsv';
import { readAllHistories } from '../storage/historyReads';

/** Opens the share sheet with a CSV file of every watch, run and measurement. */
export function useExportData(): DatabaseMutation {
  return useDatabaseMutation(async (_, { services: { database, files, locale, timeSource } }) => {
    const localTime = convertToLocalTime(timeSource.readClocks().wallClockMs, locale.getTimeZone());
    const [localDate] = formatIsoDateTime(localTime).split('T');
    await files.shareFile({
      name: `watch-accuracy-${localDate}.csv`,
      mimeType: 'text/csv',
      text: formatExportCsv(await readAllHistories(database)),
    });
  });
}
