import type { DateOrder } from './cells/parseDateTime';
import type { DateOrderQuestion } from './cells/resolveDateOrder';
import type { ColumnMapping } from './spreadsheet/columnMapping';
import type { Table } from './table/parseTable';
import type { WatchCheckRecord } from './watchCheck/parseWatchCheckRecords';
import type { WatchHistory } from '../domain/types';

/** A file that cannot be imported. `message` tells the user why, and what to do. */
export interface Refusal {
  status: 'refused';
  message: string;
}

/** A file split into rows. Nothing in it depends on `ImportOptions`. */
export type ParsedFile =
  | { format: 'export'; table: Table }
  | { format: 'spreadsheet'; table: Table }
  | { format: 'watchCheck'; records: readonly WatchCheckRecord[] };

/** What the user can change in the preview. All but `dateOrder` apply only to a spreadsheet. */
export interface ImportOptions {
  columns: ColumnMapping;
  isSignReversed: boolean;
  /** The answer to `dateOrderQuestion`. */
  dateOrder: DateOrder | null;
  /** The name of the watch if no column gives it. */
  watchName: string;
  /** The lines of the suspected resets that the user has confirmed. */
  resetLineNumbers: readonly number[];
}

export interface ImportContext {
  /** The IANA zone of times that state none. */
  timeZone: string;
  /** Epoch ms. */
  now: number;
  createId: () => string;
}

/** Tells the user about a row that is left out, or imported with a change. */
export interface RowNotice {
  kind: 'skipped' | 'changed';
  lineNumber: number;
  message: string;
}

export interface SuspectedReset {
  lineNumber: number;
  watchName: string;
  referenceAt: number;
  previousOffsetSec: number;
  offsetSec: number;
}

export interface FileContents {
  histories: WatchHistory[];
  notices: RowNotice[];
  /** What the user must answer first. While it is set, `histories` is empty. */
  pendingQuestion?: string;
  /** Stays set after it has been answered, so that the answer can be changed. */
  dateOrderQuestion?: DateOrderQuestion;
  suspectedResets?: SuspectedReset[];
  /** The names of the columns whose values are not imported. */
  unusedColumnNames?: string[];
}
