const MAX_URL_LENGTH = 2048;

/** Captures origin, path, query and fragment. A URL with credentials does not match. */
const HTTP_URL = /^(https?:\/\/[\w.-]+(?::\d{1,5})?)(\/[^?#]*)?(?:\?([^#]*))?(#.*)?$/i;
/** A single-page site selects the article with a fragment such as "#/story/7". */
const ROUTE_FRAGMENT = /^#[/!]./;
const CONTROL_OR_LONE_SURROGATE = /[\p{Cc}\p{Cs}]/u;
const UNENCODED_CHARACTERS = /[^!-~]+/g;

const TRACKING_PARAMETER_NAMES = `.tsrc _ga _gl _hsenc _hsmi at_campaign at_medium cmp cmpid dclid
  fbclid ftag gbraid gclid guccounter guce_referrer guce_referrer_sig igshid ito mc_cid mc_eid
  mkt_tok msclkid ncid ns_campaign ns_mchannel ns_source ocid ref_src smid smtyp sr_share taid
  traffic_source twclid wbraid yclid`;
const TRACKING_PARAMETERS = new Set(TRACKING_PARAMETER_NAMES.split(/\s+/));

function isContentParameter(parameter: string): boolean {
  const [name = ''] = parameter.toLowerCase().split('=');
  return name !== '' && !TRACKING_PARAMETERS.has(name) && !name.startsWith('utm_');
}

/**
 * Returns the URL that identifies an article: lower-case origin, no anchor and no tracking
 * parameters. Returns null unless `url` is an HTTP(S) URL within `MAX_URL_LENGTH`.
 */
export function normalizeUrl(url: string): string | null {
  const trimmedUrl = url.trim();
  if (CONTROL_OR_LONE_SURROGATE.test(trimmedUrl)) return null;
  const match = HTTP_URL.exec(trimmedUrl.replace(UNENCODED_CHARACTERS, encodeURI));
  if (match === null) return null;

  const [, origin = '', path = '/', query = '', fragment = ''] = match;
  const contentQuery = query
    .split(/&(?:amp;)?/)
    .filter(isContentParameter)
    .join('&');
  const route = ROUTE_FRAGMENT.test(fragment) ? fragment : '';
  const normalizedUrl = origin.toLowerCase() + path + (contentQuery && `?${contentQuery}`) + route;
  return normalizedUrl.length <= MAX_URL_LENGTH ? normalizedUrl : null;
}
