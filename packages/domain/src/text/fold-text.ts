/** The backtick, and everything outside printable ASCII. */
const SPECIAL_CHARACTER = /[^ -_a-~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const APOSTROPHES = /[\u2018\u2019\u201b\u02bc\u2032\u00b4`]/g;
const QUOTATION_MARKS = /[\u201c-\u201f]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
/** Letters whose diacritic Unicode normalization does not separate. */
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

function foldSpecialCharacters(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(/[øłđı]/gi, (letter) => BASE_LETTERS[letter.toLowerCase()] ?? letter)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(QUOTATION_MARKS, '"')
    .replace(DASHES, '-')
    .replace(/\s+/g, ' ');
}

/** Removes differences in case, accents, apostrophe, quote and dash style, and whitespace. */
export function foldText(text: string): string {
  const isPlainText = !SPECIAL_CHARACTER.test(text) && !text.includes('  ');
  return (isPlainText ? text : foldSpecialCharacters(text)).toLowerCase().trim();
}
