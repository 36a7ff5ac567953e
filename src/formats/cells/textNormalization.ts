// On Android, Hermes normalizes through a call into Java, so ASCII text skips that step.
const NON_ASCII = /[^ -~]/;

/**
 * Returns `text` for matching: in lower case, without accents, with single spaces, and with the
 * ASCII form of full-width characters, no-break spaces, dashes and the minus sign.
 */
export function foldText(text: string): string {
  const plainText = NON_ASCII.test(text)
    ? text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]|[\u200b\u200e\u200f]/g, '')
        .replace(/[\u2010-\u2015\u2212]/g, '-')
    : text;
  return plainText.trim().toLowerCase().replace(/\s+/g, ' ');
}

/** Also removes the wrappers that make a spreadsheet keep a value as text: '+1.5 and ="+1.5". */
export function foldValue(cell: string): string {
  return foldText(cell).replace(/^'|^="(.*)"$/, '$1');
}

/** Returns "crowndown" for "Crown Down", "crown-down." and "crownDown". */
export function foldKeyword(cell: string): string {
  return foldText(cell).replace(/[ _.'-]/g, '');
}

/** Returns the words of a column name: "offset ms" for "Offset (ms)" and "offsetMs". */
export function foldHeader(header: string): string {
  return foldText(header.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

/** Returns the key under which two spellings of a name are the same watch. */
export function foldWatchName(name: string): string {
  return foldText(name).replace(/\.$/, '');
}

/** Trims `text`, and joins the accents that macOS stores as separate characters. */
export function cleanText(text: string): string {
  return (NON_ASCII.test(text) ? text.normalize('NFC').replaceAll('\r\n', '\n') : text).trim();
}
