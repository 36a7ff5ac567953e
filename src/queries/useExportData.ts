import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { formatIsoDateTime } from '../domain/formatIsoDateTime';
import { convertToLocalTime } from '../domain/timeZones';
import { formatExportCsv } from '../formats/export/formatExportCsv';
import { useServices } from '../services/ServicesContext';
import { readAllHistories } from '../storage/historyReads';

/** Opens the share sheet with a CSV file of every watch, run and measurement. */
export function useExportData(): UseMutationResult<void, Error, void> {
  const { database, files, locale, timeSource } = useServices();
  // Not useDatabaseMutation, whose queue would hold every write until the share sheet reports back.
  return useMutation({
    mutationFn: async () => {
      const localTime = convertToLocalTime(
        timeSource.readClocks().wallClockMs,
        locale.getTimeZone(),
      );
      const [localDate] = formatIsoDateTime(localTime).split('T');
      await files.shareFile({
        name: `watch-accuracy-${localDate}.csv`,
        mimeType: 'text/csv',
        text: formatExportCsv(await readAllHistories(database)),
      });
    },
  });
}
