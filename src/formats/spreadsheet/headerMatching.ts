import { COLUMN_FIELDS, type ColumnField } from './columnMapping';
import { foldHeader } from '../cells/textNormalization';

const RUN_LABEL = /^(run( no| number)?|date (re)?set|((re)?set|start) date|set on|last (re)?set)$/;

/** The patterns that a folded header is matched against, the most specific first. */
const HEADER_PATTERNS: Record<ColumnField, readonly RegExp[]> = {
  date: [
    /^(date|datum|fecha|data|date ?time|date and time|time ?stamp|reference ?at)\b/,
    /\b(date|day|when|measured|zeitpunkt)\b/,
  ],
  time: [
    /^(ref|reference|referenz|atomic|actual|real|true|correct|ntp|phone) ?(time|clock|zeit)\b/,
    /^(time|zeit|uhrzeit|heure|hora|ora|tijd)($| (of|checked|measured|utc|gmt|local|hh?|24 ?h)\b)/,
  ],
  offset: [
    /\b(total|cumulative) (offset|deviation|error|difference|drift|gain)\b/,
    /\b(offset(sec)?|deviation|abweichung|ecart|desviacion|desfase|scarto|afwijking)\b/,
    /\b(error|diff|difference|differenz|delta|drift|dev|variance)\b|^(seconds|secs?)\b/,
  ],
  watchTime: [
    /\b(watch ?(s )?(time|shows|showed|reads|reading)|time (on (the )?watch|shown|watch))\b/,
    /^(watch|uhr)$|\b(displayed|shown|indicated|dial time|uhrenzeit)\b/,
  ],
  watch: [
    /^((watch|timepiece) ?(name|model)?|uhr|montre|reloj|orologio|horloge)$/,
    /^(name|((brand|make) (and )?)?model|modell|which watch)$/,
    /^(watch id|brand)$/,
  ],
  position: [/\b(position|pos|orientation|lage|posicion|posizione|positie)\b/],
  note: [/\b(notes?|comments?|remarks?|memo|notiz(en)?|bemerkung(en)?|kommentar|notas?)\b/],
  reset: [RUN_LABEL, /\b(reset|new ?run|restart|hacked|gestellt)\b/, /^(was |time |watch )?set$/],
};

/** A header with these words holds a rate, a beat error, a time zone or an offset of unclear sign. */
const NOT_AN_OFFSET =
  /\b(d|day|tag|24 ?h|per|daily|rate|spd|avg|average|utc|zone|slow|behind|beat)\b/;

/** Returns the indexes of the `headers` that can name `field`, the best match first. */
export function listMatchingColumns(headers: readonly string[], field: ColumnField): number[] {
  const foldedHeaders = headers.map(foldHeader);
  return HEADER_PATTERNS[field]
    .flatMap(pattern => [...headers.keys()].filter(index => pattern.test(foldedHeaders[index])))
    .filter(index => field !== 'offset' || !NOT_AN_OFFSET.test(foldedHeaders[index]));
}

/** Such a column holds the reference time, or else the watch's reference number. */
export function isReferenceHeader(header: string): boolean {
  return /^(ref|reference|atomic|actual|time is)$/.test(foldHeader(header));
}

export function isRunLabelHeader(header: string): boolean {
  return RUN_LABEL.test(foldHeader(header));
}

export function countKnownHeaders(cells: readonly string[]): number {
  return new Set(COLUMN_FIELDS.flatMap(field => listMatchingColumns(cells, field))).size;
}
