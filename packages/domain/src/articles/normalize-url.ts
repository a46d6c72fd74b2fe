/** A normalized URL is ASCII, so this is below PostgreSQL's 2,704-byte limit for a btree key. */
const MAX_URL_LENGTH = 2048;

/** Captures origin, path and query. A URL with credentials does not match. */
const HTTP_URL = /^(https?:\/\/[\w.-]+(?::\d{1,5})?)(\/[^?#]*)?(?:\?([^#]*))?(?:#.*)?$/i;
const CONTROL_OR_LONE_SURROGATE = /[\p{Cc}\p{Cs}]/u;
const UNENCODED_CHARACTERS = /[^!-~]+/g;

const TRACKING_PARAMETER_PREFIX = /^(?:utm|at|mc|ns|guce)_/;
const TRACKING_PARAMETERS = new Set(
  `.tsrc _ga _gl _hsenc _hsmi cmp cmpid dclid fbclid ftag gbraid gclid guccounter igshid ito mkt_tok
  msclkid ncid ocid ref_src smid smtyp sr_share taid traffic_source twclid wbraid yclid`.split(
    /\s+/,
  ),
);

function isContentParameter(parameter: string): boolean {
  const [name = ''] = parameter.toLowerCase().split('=');
  return name !== '' && !TRACKING_PARAMETERS.has(name) && !TRACKING_PARAMETER_PREFIX.test(name);
}

/**
 * Returns the URL that identifies an article: lower-case origin, no fragment and no tracking
 * parameters. Returns null unless `url` is an HTTP(S) URL within `MAX_URL_LENGTH`.
 */
export function normalizeUrl(url: string): string | null {
  const trimmedUrl = url.trim();
  if (CONTROL_OR_LONE_SURROGATE.test(trimmedUrl)) return null;
  const match = HTTP_URL.exec(trimmedUrl.replace(UNENCODED_CHARACTERS, encodeURI));
  if (match === null) return null;

  const [, origin = '', path = '/', query = ''] = match;
  const contentQuery = query
    .split(/&(?:amp;)?/)
    .filter(isContentParameter)
    .join('&');
  const normalizedUrl = origin.toLowerCase() + path + (contentQuery && `?${contentQuery}`);
  return normalizedUrl.length <= MAX_URL_LENGTH ? normalizedUrl : null;
}
