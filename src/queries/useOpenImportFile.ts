import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { WatchHistory } from '../domain/types';
import { createDefaultImportOptions } from '../formats/createDefaultImportOptions';
import type { ImportOptions, ParsedFile, Refusal } from '../formats/importTypes';
import { parseImportFile } from '../formats/parseImportFile';
import type { PickedFile } from '../services/Files';
import { useServices } from '../services/ServicesContext';
import { readAllHistories } from '../storage/historyReads';

/** Everything that the previews of one file share. */
export interface OpenedFile {
  status: 'opened';
  /** Differs each time a file is opened. */
  id: string;
  name: string;
  file: ParsedFile;
  encodingWarning: string | null;
  defaultOptions: ImportOptions;
  storedHistories: readonly WatchHistory[];
}

/** Reads and parses a picked file. It stores nothing. */
export function useOpenImportFile(): UseMutationResult<OpenedFile | Refusal, Error, PickedFile> {
  const { database, random } = useServices();
  return useMutation({
    // A parsed file can take tens of megabytes.
    gcTime: 0,
    mutationFn: async (pickedFile): Promise<OpenedFile | Refusal> => {
      const result = await parseImportFile(pickedFile);
      if (result.status === 'refused') {
        return result;
      }
      return {
        status: 'opened',
        id: random.createUuid(),
        name: pickedFile.name,
        file: result.file,
        encodingWarning: result.encodingWarning,
        defaultOptions: createDefaultImportOptions(result.file, pickedFile.name),
        storedHistories: await readAllHistories(database),
      };
    },
  });
}
