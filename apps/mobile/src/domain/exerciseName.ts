/** The accents of Latin, Greek and Cyrillic letters. Kana voicing marks are outside this block. */
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const QUOTATION_MARKS = /['"`‘’“”„«»]/g;
/** Whitespace, dashes and punctuation, except the point or comma before a digit, as in `1.5`. */
const WORD_SEPARATORS = /[\s\-\u2010-\u2015_/\\()[\]{}:;!?・]|[.,](?!\d)/;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Returns the lowercase words of `name` without accents: `Müller's Pull-Up` → `mullers`, `pull`, `up`. */
export function getNameWords(name: string): string[] {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .normalize('NFC')
    .replace(QUOTATION_MARKS, '')
    .replace(/[^a-z ]/g, (character) => BASE_LETTERS[character] ?? character)
    .split(WORD_SEPARATORS)
    .filter((word) => word !== '');
}

/** Returns the key under which two names are duplicates: `Pull-Up`, `pull up` and `pullup` share one. */
export function getNameKey(name: string): string {
  return getNameWords(name).join('') || name.trim();
}
