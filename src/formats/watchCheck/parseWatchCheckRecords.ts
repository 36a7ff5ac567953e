const SIGNATURE = /^\s*WatchCheck2[ \t]*(?:[\r\n]|$)/i;
const RECORD_PREFIX = /^\s*(WATCH|LOG): ?(?=.*\|)/;

export interface WatchCheckRecord {
  /** Null for text before the first record. */
  kind: 'WATCH' | 'LOG' | null;
  lineNumber: number;
  /** The fields, separated by "|". The last one is a comment, which can have several lines. */
  text: string;
}

export function isWatchCheckText(text: string): boolean {
  return SIGNATURE.test(text);
}

/** Nothing is quoted in this format: a line without a prefix continues the comment before it. */
export function parseWatchCheckRecords(text: string): WatchCheckRecord[] {
  const records: WatchCheckRecord[] = [];
  for (const [lineIndex, line] of text.split(/\r?\n|\r/).entries()) {
    const match = RECORD_PREFIX.exec(line);
    const lineNumber = lineIndex + 1;
    const previousRecord = records.at(-1);
    if (match !== null) {
      const kind = match[1] === 'WATCH' ? 'WATCH' : 'LOG';
      records.push({ kind, lineNumber, text: line.slice(match[0].length).trimEnd() });
    } else if (previousRecord !== undefined) {
      previousRecord.text += `\n${line.trimEnd()}`;
    } else if (line.trim() !== '' && !isWatchCheckText(line)) {
      records.push({ kind: null, lineNumber, text: line });
    }
  }
  return records;
}
