import { cleanText } from './cells/textNormalization';
import type { ImportOptions, ParsedFile } from './importTypes';
import { guessColumnMapping } from './spreadsheet/guessColumnMapping';
import { MAX_NAME_LENGTH } from '../domain/limits';

export function createDefaultImportOptions(file: ParsedFile, fileName: string): ImportOptions {
  const baseName = cleanText(fileName.replace(/\.[a-z]+$/i, ''));
  return {
    columns: file.format === 'spreadsheet' ? guessColumnMapping(file.table) : {},
    isSignReversed: false,
    dateOrder: null,
    watchName: [...baseName].slice(0, MAX_NAME_LENGTH).join(''),
    resetLineNumbers: [],
  };
}
