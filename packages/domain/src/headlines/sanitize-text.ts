import { decodeHTMLStrict } from 'entities/decode';

const HTML_FORMATTING_TAG = /<\/?(?:a|b|i|u|em|strong|span|sub|sup|cite)(?: [a-z-]+=[^<>]*)?>/gi;
/** Control and format characters other than whitespace, lone surrogates, and U+FFFD. */
const UNPRINTABLE_CHARACTER = /(?![\t-\r])[\p{Cc}\p{Cf}\p{Cs}\ufffd]/gu;
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;
const CHARACTER_TO_INSPECT = /[^ -~\u2010-\u2027]|[&<]/;

/** Repeats until nothing changes, because feeds encode entities twice ("&amp;amp;"). */
function decodeText(text: string): string {
  if (!CHARACTER_TO_INSPECT.test(text)) return text;
  const decodedText = decodeHTMLStrict(text)
    .replace(HTML_FORMATTING_TAG, '')
    .replace(UNPRINTABLE_CHARACTER, '');
  return decodedText === text ? text : decodeText(decodedText);
}

/** Returns `text` as one line of well-formed plain text that PostgreSQL can store. */
export function sanitizeText(text: string): string {
  return decodeText(text).replace(IRREGULAR_WHITESPACE, ' ').trim();
}
