import { sanitizeText } from './sanitize-text';
import { stripOutletName, type OutletIdentity } from './strip-outlet-name';

const EDITORIAL_LABELS = [
  'exclusive',
  'breaking(?: news)?',
  'just in',
  'developing',
  'scoop',
  'update(?:d| \\d+)?',
  'watch(?: live)?',
  'video',
  'photos',
  'listen',
  'live(?: updates)?',
  'first on \\w+',
].join('|');
const EDITORIAL_PREFIX = new RegExp(
  String.raw`^(?:(?:${EDITORIAL_LABELS})(?: ?[:|] ?| [-\u2013\u2014] ))+`,
  'i',
);
/** Wire services attach an upper-case label with a bare hyphen: "UPDATE 2-Acme to buy Globex". */
const WIRE_PREFIX =
  /^(?:(?:UPDATE \d+|WRAPUP \d+|EXCLUSIVE|Exclusive|CORRECTED|REFILE|RPT|BRIEF)-(?=[A-Z]))+/;

/** GDELT may put spaces around punctuation: "$3 . 5 million", "$250 , 000", "U . S . fines". */
const SPACE_AROUND_PUNCTUATION =
  / (?:(?=[,.:;?!%](?: |$))|(?<=\d \. )(?=\d)|(?<=\d , )(?=\d{3}\b)|(?<=\b[A-Z] \. )(?=[A-Z] \.))/g;

/** Returns `title` as plain text without the outlet's name and editorial prefixes. */
export function sanitizeHeadline(title: string, outlet: OutletIdentity): string {
  return stripOutletName(sanitizeText(title), outlet)
    .replace(SPACE_AROUND_PUNCTUATION, '')
    .replace(WIRE_PREFIX, '')
    .replace(EDITORIAL_PREFIX, '');
}
