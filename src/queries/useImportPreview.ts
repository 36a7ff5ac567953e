import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { OpenedFile } from './useOpenImportFile';
import type { FileContents, ImportOptions } from '../formats/importTypes';
import { mergeHistories } from '../formats/merge/mergeHistories';
import { type ImportSummary, summarizeImport } from '../formats/merge/summarizeImport';
import { readFileContents } from '../formats/readFileContents';
import { useServices } from '../services/ServicesContext';

export interface ImportPreview {
  contents: FileContents;
  summary: ImportSummary;
}

/** Returns what an import would do. The last preview is the placeholder while `options` change. */
export function useImportPreview(
  { id, file, storedHistories }: OpenedFile,
  options: ImportOptions,
): UseQueryResult<ImportPreview> {
  const { locale, random, timeSource } = useServices();
  return useQuery({
    queryKey: ['importPreview', id, options],
    gcTime: 0,
    placeholderData: keepPreviousData,
    queryFn: async ({ signal }) => {
      // The work below blocks the JS thread, so first let progress render and queued input arrive.
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      if (signal.aborted) {
        throw new Error(`The preview of file ${id} was superseded`);
      }
      const createId = (): string => random.createUuid();
      const contents = readFileContents(file, options, {
        timeZone: locale.getTimeZone(),
        now: Math.round(timeSource.readClocks().wallClockMs),
        createId,
      });
      const changes = mergeHistories(storedHistories, contents.histories, createId);
      return { contents, summary: summarizeImport(contents.histories, changes) };
    },
  });
}
